import { STORAGE_KEY_PREFIX } from '../config/constants.js';
import { createSerialExecutor } from '../utils/async.js';

/**
 * Lists that must not be lost, one per owner, each under its own key as {version, entries}.
 * Returns updateList(ownerId, transform), which resolves with the entries once they are stored. It
 * rejects, and writes nothing, when the stored list cannot be read.
 */
export function createDurableList({ storage, name, version }) {
    const runSerially = createSerialExecutor();

    async function readEntries(key) {
        const text = await storage.getItem(key);
        const stored = text === null ? { version, entries: [] } : JSON.parse(text);
        if (stored.version !== version) {
            throw new Error(`${key} has version ${stored.version}, expected ${version}`);
        }
        return stored.entries;
    }

    return function updateList(ownerId, transform) {
        const key = `${STORAGE_KEY_PREFIX}${name}.${ownerId}`;
        return runSerially(async () => {
            const storedEntries = await readEntries(key);
            const entries = transform(storedEntries);
            if (entries !== storedEntries) {
                await storage.setItem(key, JSON.stringify({ version, entries }));
            }
            return entries;
        });
    };
}
