import argon2 from 'argon2';

const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose accented letters, so passwords are normalised first.
export function hashPassword(password) {
    return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** A missing passwordHash costs as much as a real one, so timing does not reveal accounts. */
export async function verifyPassword(passwordHash, password) {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return argon2.verify(passwordHash, password.normalize('NFKC'));
}
