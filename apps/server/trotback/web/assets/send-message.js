// Submits the form without leaving the page, so that no failure can discard its text.
const REQUEST_TIMEOUT_MS = 30000

const form = document.getElementById('message-form')
const sendButton = document.getElementById('send-button')

function showErrors(messagesByField) {
  for (const element of form.querySelectorAll('[data-field]')) {
    const message = messagesByField[element.dataset.field] ?? ''
    const input = form.elements[element.dataset.field]
    element.textContent = message
    if (message) input?.setAttribute('aria-invalid', 'true')
    else input?.removeAttribute('aria-invalid')
  }
  form.querySelector('[data-field]:not(:empty)')?.scrollIntoView({ block: 'center' })
}

function showFailure(messagesByField) {
  showErrors(messagesByField)
  sendButton.disabled = false
}

/** Reads the errors from the refused form or our error page. A proxy's page has neither. */
function parseErrors(html) {
  const page = new DOMParser().parseFromString(html, 'text/html')
  const elements = [...page.querySelectorAll('.field-error[data-field]:not(:empty)')]
  if (elements.length > 0) {
    return Object.fromEntries(elements.map(element => [element.dataset.field, element.textContent]))
  }
  const heading = page.querySelector('.empty-state h1')
  return { form: heading?.textContent ?? 'Trotback is unavailable. Try again shortly' }
}

async function sendMessage(signal) {
  const response = await fetch(form.action, {
    method: 'POST',
    headers: { 'X-Requested-With': 'fetch' },
    body: new URLSearchParams(new FormData(form)),
    signal,
  })
  // The button stays busy while the next page loads, which is slow on a weak signal.
  if (response.status === 201) location.assign(response.headers.get('Location'))
  else showFailure(parseErrors(await response.text()))
}

form.addEventListener('submit', async event => {
  event.preventDefault()
  const controller = new AbortController()
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  showErrors({})
  sendButton.disabled = true
  try {
    await sendMessage(controller.signal)
  } catch {
    showFailure({ form: 'Offline — try again' })
  } finally {
    clearTimeout(timeoutId)
  }
})
// Back can restore the page with its button still disabled.
addEventListener('pageshow', () => (sendButton.disabled = false))
