import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runAdmin } from '../../server/src/admin/program.js';

const ADMIN_ENTRY_PATH = fileURLToPath(new URL('../../server/src/admin/main.js', import.meta.url));

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'noonbell-admin-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));

/** Returns the path of fileName in a new directory, which is removed when the process exits. */
export function createTemporaryPath(fileName) {
    return join(mkdtempSync(join(temporaryDirectory, 'file-')), fileName);
}

/** Writes content (text, bytes or an array of lines) to a temporary file, and returns its path. */
export async function writeTemporaryFile(fileName, content) {
    const filePath = createTemporaryPath(fileName);
    await writeFile(filePath, Array.isArray(content) ? content.join('\n') : content);
    return filePath;
}

/**
 * Runs an admin command in this process on `server.context`, so with the server's database, clock
 * and sockets. Returns {exitCode, stdout, stderr}.
 *
 *   await runAdminCommand(server, ['people', 'list', '--company', company.id]);
 */
export async function runAdminCommand(server, args) {
    const result = { stdout: '', stderr: '' };
    const exitCode = await runAdmin(args, {
        workingDirectory: temporaryDirectory,
        stdout: { write: text => (result.stdout += text) },
        stderr: { write: text => (result.stderr += text) },
        runWithContext: (_settingsPath, operation) => operation(server.context),
    });
    return { exitCode, ...result };
}

/** Runs an admin command as its own process, with only the environment variables given. */
export function spawnAdminCommand(variables, args) {
    const options = { env: variables, maxBuffer: Infinity };
    return new Promise(resolve => {
        execFile(process.execPath, [ADMIN_ENTRY_PATH, ...args], options, (error, stdout, stderr) =>
            resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
        );
    });
}
