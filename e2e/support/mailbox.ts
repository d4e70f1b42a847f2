import { SERVER_PORT } from './environment'

interface MailboxEntry {
  type: 'email' | 'push'
  recipient: string
  title: string
  body: string
}

/** Returns what the server sent to an email address or a push token, newest first. */
export async function listMailboxEntries(recipient: string) {
  const response = await fetch(`http://127.0.0.1:${SERVER_PORT}/dev/mailbox`)
  return ((await response.json()) as MailboxEntry[]).filter(entry => entry.recipient === recipient)
}

export async function readEmailedCode(email: string) {
  const [mail] = await listMailboxEntries(email)
  return mail!.title.slice(0, 6)
}
