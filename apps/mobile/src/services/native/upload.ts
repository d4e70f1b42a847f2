import { File, UploadType } from 'expo-file-system'

import type { HttpResponse, UploadRequest } from '@/services/http'

export function uploadFile(request: UploadRequest): Promise<HttpResponse> {
  return new File(request.fileUri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'application/octet-stream',
    parameters: request.fields,
    headers: request.headers,
    signal: request.signal,
    // An iOS background session waits for a connection instead of failing, which stalls the outbox.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) request.onProgress(bytesSent / totalBytes)
    },
  })
}
