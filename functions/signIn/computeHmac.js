import { createHmac } from 'node:crypto';

/** Addresses, codes and IP addresses are stored only in this form. */
export function computeHmac({ hmacKey }, ...parts) {
  return createHmac('sha256', hmacKey).update(JSON.stringify(parts)).digest('hex');
}
