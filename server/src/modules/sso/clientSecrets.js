import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { deriveKey } from '../auth/keys.js';

const ALGORITHM = 'aes-256-gcm';
const KEY_PURPOSE = 'sso-client-secret';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the initialisation vector, the ciphertext and the authentication tag in one buffer. */
export function encryptClientSecret(config, clientSecret) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, deriveKey(config, KEY_PURPOSE), iv);
    return Buffer.concat([iv, cipher.update(clientSecret), cipher.final(), cipher.getAuthTag()]);
}

export function decryptClientSecret(config, encryptedSecret) {
    const iv = encryptedSecret.subarray(0, IV_BYTES);
    const ciphertext = encryptedSecret.subarray(IV_BYTES, -TAG_BYTES);
    const decipher = createDecipheriv(ALGORITHM, deriveKey(config, KEY_PURPOSE), iv);
    decipher.setAuthTag(encryptedSecret.subarray(-TAG_BYTES));
    try {
        return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
    } catch (cause) {
        throw new Error(
            'The client secret was encrypted with another SECRET_KEY. Save the SSO connection again',
            { cause },
        );
    }
}
