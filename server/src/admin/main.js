import { runAdmin } from './program.js';
import { runWithConfiguredContext } from './settings.js';

// A reader such as `head` may close the pipe early, which is not a failure of the command.
process.stdout.on('error', error => {
    if (error.code !== 'EPIPE') {
        throw error;
    }
});

process.exitCode = await runAdmin(process.argv.slice(2), {
    // npm runs scripts in the project root, and records the operator's directory in INIT_CWD.
    workingDirectory: process.env.INIT_CWD ?? process.cwd(),
    stdout: process.stdout,
    stderr: process.stderr,
    runWithContext: runWithConfiguredContext,
});
