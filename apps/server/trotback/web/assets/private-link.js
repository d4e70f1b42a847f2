const linkInput = document.getElementById('private-link')
const copyButton = document.getElementById('copy-link')
const shareButton = document.getElementById('share-link')

async function copyLink() {
  await navigator.clipboard.writeText(linkInput.value)
  copyButton.querySelector('span').textContent = 'Link copied'
}

// Lets the finder copy by hand if the browser refuses, or the share sheet is dismissed.
function selectLink() {
  linkInput.select()
}

copyButton.hidden = !navigator.clipboard
shareButton.hidden = !navigator.share
linkInput.addEventListener('click', selectLink)
copyButton.addEventListener('click', () => copyLink().catch(selectLink))
shareButton.addEventListener('click', () =>
  navigator.share({ url: linkInput.value }).catch(selectLink)
)
