const POLL_INTERVAL_MS = 3000
const TIME_FORMAT = { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' }

const messageList = document.getElementById('messages')

function localizeTimes(container) {
  for (const element of container.querySelectorAll('time')) {
    element.textContent = new Date(element.dateTime).toLocaleString('en-GB', TIME_FORMAT)
  }
}

async function appendNewMessages() {
  const response = await fetch(location.pathname)
  const page = new DOMParser().parseFromString(await response.text(), 'text/html')
  for (const message of page.querySelectorAll('#messages > *')) {
    if (document.getElementById(message.id)) continue
    localizeTimes(message)
    messageList.append(message)
    message.scrollIntoView({ block: 'nearest' })
  }
}

async function pollMessages() {
  // A failed request needs no handling: the next poll repeats it.
  if (!document.hidden) await appendNewMessages().catch(() => {})
  setTimeout(pollMessages, POLL_INTERVAL_MS)
}

localizeTimes(messageList)
setTimeout(pollMessages, POLL_INTERVAL_MS)
