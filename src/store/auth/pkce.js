/* global btoa */
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const VERIFIER_BYTES = 32;

function encodeBase64Url(bytes) {
    return btoa(String.fromCharCode(...bytes))
        .replaceAll('+', '-')
        .replaceAll('/', '_')
        .replaceAll('=', '');
}

export function generateCodeVerifier() {
    return encodeBase64Url(randomBytes(VERIFIER_BYTES));
}

/** The S256 transformation of RFC 7636. */
export function computeCodeChallenge(codeVerifier) {
    return encodeBase64Url(sha256(utf8ToBytes(codeVerifier)));
}
