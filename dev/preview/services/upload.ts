import type { HttpResponse, UploadRequest } from '@/services/http'

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export async function uploadFile(upload: UploadRequest): Promise<HttpResponse> {
  const form = new FormData()
  for (const [name, value] of Object.entries(upload.fields)) form.append(name, value)
  form.append('file', await (await fetch(upload.fileUri)).blob(), 'photo.jpg')

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', upload.url)
    for (const [name, value] of Object.entries(upload.headers))
      request.setRequestHeader(name, value)
    request.upload.onprogress = event => upload.onProgress(event.loaded / event.total)
    request.onload = () => resolve({ status: request.status, body: request.responseText })
    request.onerror = request.onabort = event =>
      reject(new Error(`Upload ended with event=${event.type}`))
    upload.signal.addEventListener('abort', () => request.abort())
    request.send(form)
  })
}
