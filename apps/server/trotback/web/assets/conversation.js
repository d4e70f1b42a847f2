const POLL_INTERVAL_MS = 3000
const REQUEST_TIMEOUT_MS = 20000
const TIME_FORMAT = { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' }

const messageList = document.getElementById('messages')
const threadStatus = document.getElementById('thread-status')
const form = document.getElementById('message-form')

function localizeTimes(container) {
  for (const element of container.querySelectorAll('time')) {
    element.textContent = new Date(element.dateTime).toLocaleString('en-GB', TIME_FORMAT)
  }
}

function appendNewMessages(page) {
  for (const message of page.querySelectorAll('#messages > *')) {
    if (document.getElementById(message.id)) continue
    localizeTimes(message)
    messageList.append(message)
    // Brings the form up to the reply.
    document.querySelector('.advice')?.removeAttribute('open')
    message.scrollIntoView({ block: 'nearest' })
  }
}

function updateStatus(page) {
  const newStatus = page.getElementById('thread-status')
  if (!newStatus.isEqualNode(threadStatus)) threadStatus.replaceChildren(...newStatus.childNodes)
  form.hidden = page.getElementById('message-form').hidden && !form.elements.body.value
}

async function refreshConversation() {
  const signal = AbortSignal.timeout?.(REQUEST_TIMEOUT_MS)
  const response = await fetch(location.pathname, { signal })
  // The reloaded page says that the conversation was deleted.
  if (response.status === 404 && !form.elements.body.value) location.reload()
  if (!response.ok) return
  const page = new DOMParser().parseFromString(await response.text(), 'text/html')
  appendNewMessages(page)
  updateStatus(page)
}

async function pollConversation() {
  // A failed request needs no handling: the next poll repeats it.
  if (!document.hidden) await refreshConversation().catch(() => {})
  setTimeout(pollConversation, POLL_INTERVAL_MS)
}

localizeTimes(messageList)
messageList.lastElementChild.scrollIntoView({ block: 'center' })
setTimeout(pollConversation, POLL_INTERVAL_MS)
