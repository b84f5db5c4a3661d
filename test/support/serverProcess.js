import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_ENTRY = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
const LISTENING_PATTERN = /listening at (http:\/\/[\d.:]+)/;

/**
 * Starts the production entry as a child process. Returns {url, pid, logLines, stop};
 * stop(signal) resolves with the exit code.
 */
export async function startServerProcess(variables, entryPath = SERVER_ENTRY) {
    const child = spawn(process.execPath, [entryPath], {
        env: { ...process.env, ...variables, LOG_LEVEL: 'info' },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    const logLines = [];
    const url = await new Promise((resolve, reject) => {
        createInterface({ input: child.stdout }).on('line', line => {
            logLines.push(line);
            if (LISTENING_PATTERN.test(line)) {
                resolve(line.match(LISTENING_PATTERN)[1]);
            }
        });
        exit.then(([exitCode]) => reject(new Error(`Server exited with code ${exitCode}`)));
    });

    async function stop(signal = 'SIGTERM') {
        child.kill(signal);
        const [exitCode] = await exit;
        return exitCode;
    }

    return { url, pid: child.pid, logLines, stop };
}
