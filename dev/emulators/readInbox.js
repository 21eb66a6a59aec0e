import { LOOPBACK_HOST } from './profiles';

/** Returns the mail sent to `address`, oldest first, each as `{ to, subject, text, code }`. */
export async function readInbox({ ports }, address) {
  const query = `to=${encodeURIComponent(address)}`;
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.inbox}/?${query}`);
  return response.json();
}
