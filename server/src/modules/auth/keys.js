import { hkdfSync } from 'node:crypto';

const KEY_BYTES = 32;

/** Derives an independent 256-bit key for each purpose from SECRET_KEY. */
export function deriveKey(config, purpose) {
    return Buffer.from(hkdfSync('sha256', config.secretKey, '', purpose, KEY_BYTES));
}
