import { readdir } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import { Command, CommanderError } from 'commander';
import { createOutput } from './output.js';

const COMMANDS_DIRECTORY = new URL('./commands/', import.meta.url);

/** Passes the runtime down to every subcommand, where actions.js reads it. */
class AdminCommand extends Command {
    constructor(name, runtime) {
        super(name);
        this.runtime = runtime;
    }

    createCommand(name) {
        return new AdminCommand(name, this.runtime);
    }
}

/** Each file in commands/ default-exports a function that adds its commands to the program. */
async function buildProgram(runtime) {
    const program = new AdminCommand('npm run admin --', runtime)
        .description('Sets up and maintains the companies of a Noonbell server.')
        .option('--company <name or id>', 'the company to act on; optional if there is only one')
        .option('--settings <file>', 'a file of KEY=value lines; environment variables override it')
        .configureHelp({ showGlobalOptions: true })
        .configureOutput({
            writeOut: text => runtime.stdout.write(text),
            writeErr: text => runtime.stderr.write(text),
        })
        .exitOverride();
    const fileNames = await readdir(COMMANDS_DIRECTORY);
    for (const fileName of fileNames.filter(name => name.endsWith('.js')).sort()) {
        const commandModule = await import(new URL(fileName, COMMANDS_DIRECTORY).href);
        commandModule.default(program);
    }
    return program;
}

function describeError(error) {
    if (error.syscall && error.path) {
        const [, description] = getSystemErrorMap().get(error.errno);
        return `${error.path}: ${description}`;
    }
    return error.message || error.code;
}

/**
 * Runs one command line and returns its exit code. runtime is
 * {workingDirectory, stdout, stderr, runWithContext(settingsPath, operation)}.
 */
export async function runAdmin(args, runtime) {
    const program = await buildProgram(runtime);
    try {
        await program.parseAsync(args, { from: 'user' });
        return 0;
    } catch (error) {
        if (error instanceof CommanderError) {
            return error.exitCode;
        }
        const { printStatus } = createOutput(runtime);
        `error: ${describeError(error)}`.split('\n').forEach(line => printStatus(line));
        return 1;
    }
}
