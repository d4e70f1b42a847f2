const LOCATION_TIMEOUT_MS = 10000

const form = document.getElementById('message-form')
const { body, lat, lng, shareLocation } = form.elements
const presetButtons = [...form.querySelectorAll('[data-message]')]
let locationTimeoutId

function isPresetSelected(button) {
  return body.value.startsWith(button.dataset.message)
}

function highlightPreset() {
  for (const button of presetButtons) button.setAttribute('aria-pressed', isPresetSelected(button))
}

/** Replaces the selected preset, and keeps what the finder typed. */
function selectPreset(button) {
  const typedText = body.value.slice(presetButtons.find(isPresetSelected)?.dataset.message.length)
  body.value = `${button.dataset.message} ${typedText.trim()}`.trim()
  highlightPreset()
}

function setLocation(statusText, coordinates) {
  clearTimeout(locationTimeoutId)
  const isShared = shareLocation.checked
  document.getElementById('location-status').textContent = isShared ? statusText : ''
  lat.value = isShared && coordinates ? coordinates.latitude : ''
  lng.value = isShared && coordinates ? coordinates.longitude : ''
}

function showLocationFailure() {
  setLocation('Couldn’t get it. You can still send.')
}

function requestLocation() {
  setLocation(isSecureContext ? 'Finding you…' : 'This needs an HTTPS or localhost address.')
  if (!shareLocation.checked || !isSecureContext) return
  // In-app browsers may never call back, even with the API's own timeout option.
  locationTimeoutId = setTimeout(showLocationFailure, LOCATION_TIMEOUT_MS)
  navigator.geolocation.getCurrentPosition(
    position => setLocation('Location added', position.coords),
    showLocationFailure,
    { enableHighAccuracy: true, maximumAge: 30000 }
  )
}

for (const element of form.querySelectorAll('[data-needs-script]')) element.hidden = false
for (const button of presetButtons) button.addEventListener('click', () => selectPreset(button))
body.addEventListener('input', highlightPreset)
shareLocation.addEventListener('change', requestLocation)
