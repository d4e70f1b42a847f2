// A script sends this request, so that a link preview, which runs none, is not counted as a scan.
const { scanPath, finderToken } = document.querySelector('[data-scan-path]').dataset

fetch(scanPath, { method: 'POST', headers: { 'X-Finder-Token': finderToken }, keepalive: true })
  // The finder can still send a message, so a failure needs no notice.
  .catch(() => undefined)
