import { RequestError } from '../../errors.js';

// The dictionary omits repetitions and sequences, which zxcvbn matches by pattern.
const REPETITION_PATTERN = /^(.{1,4})\1+$/u;
const SEQUENCES = [
    '01234567890',
    '09876543210',
    'abcdefghijklmnopqrstuvwxyz',
    'zyxwvutsrqponmlkjihgfedcba',
];
// Words on the sign-in screen, with an optional numeric suffix.
const SCREEN_WORD_PATTERN = /^(noonbell|password|contraseña)\d*!?$/;

async function isCommonPassword(password) {
    // Imported on first use, so a process that sets no password does not hold 49,000 strings.
    const { dictionary } = await import('@zxcvbn-ts/language-common');
    return (
        REPETITION_PATTERN.test(password) ||
        SCREEN_WORD_PATTERN.test(password) ||
        SEQUENCES.some(sequence => sequence.includes(password)) ||
        dictionary['passwords-common'].includes(password)
    );
}

export async function assertUncommonPassword(password, email) {
    const normalizedPassword = password.normalize('NFKC').toLowerCase();
    if (normalizedPassword === email || (await isCommonPassword(normalizedPassword))) {
        throw new RequestError(400, 'common_password', 'newPassword is too common');
    }
}
