import { resolve } from 'node:path';
import { InvalidArgumentError } from 'commander';
import { RequestError } from '../errors.js';
import { parseCell } from '../tables/cells.js';
import { CellError } from '../tables/errors.js';
import { resolveCompany } from './lookups.js';
import { createOutput } from './output.js';

/**
 * Wraps handler as a commander action. The handler is called as
 * `handler({context, options, output, resolvePath}, ...commandArguments)`. Pass every path that the
 * operator typed through `resolvePath`. A thrown error prints its message and exits with code 1.
 */
export function createAction(handler) {
    return (...actionArguments) => {
        const command = actionArguments.at(-1);
        const { runtime, processedArgs } = command;
        const { settings, ...options } = command.optsWithGlobals();
        const resolvePath = path => resolve(runtime.workingDirectory, path);
        const output = createOutput(runtime);
        return runtime.runWithContext(settings && resolvePath(settings), context =>
            handler({ context, options, output, resolvePath }, ...processedArgs),
        );
    };
}

/** Like createAction, and adds the `company` ({id, name, timezone, country, workWeek}) of --company. */
export function createCompanyAction(handler) {
    return createAction(async (invocation, ...commandArguments) => {
        const { company: nameOrId, ...options } = invocation.options;
        const company = await resolveCompany(invocation.context, nameOrId);
        return handler({ ...invocation, options, company }, ...commandArguments);
    });
}

/**
 * Returns a commander parser that reads an option or argument like a cell of column (see
 * tables/cells.js), for example `.option('--from <date>', '…', createValueParser({type: 'date'}))`.
 * A blank value is refused, unless column has `required: false`; the option is then an empty string.
 */
export function createValueParser(column) {
    return text => {
        try {
            return parseCell({ required: true, ...column }, text);
        } catch (error) {
            throw error instanceof CellError ? new InvalidArgumentError(error.message) : error;
        }
    };
}

/** Refuses an edit command that was given nothing to change. */
export function requireAnyOption(options) {
    if (Object.keys(options).length === 0) {
        throw new RequestError(
            400,
            'no_changes',
            'Give at least one option to change. See --help.',
        );
    }
}
