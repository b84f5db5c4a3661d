import { readFile } from 'node:fs/promises';
import {
    findSsoConnection,
    getSsoCallbackUrl,
    removeSsoConnection,
    saveSsoConnection,
    unlinkSsoIdentity,
} from '../../modules/sso/connections.js';
import { createCompanyAction } from '../actions.js';
import { resolvePerson } from '../lookups.js';

async function runShow({ context, company, output }) {
    const connection = await findSsoConnection(context, company.id);
    if (connection) {
        output.printLine(`Issuer: ${connection.issuer}`);
        output.printLine(`Client id: ${connection.clientId}`);
    } else {
        output.printLine(`${company.name} has no SSO connection.`);
    }
    output.printLine(
        `Redirect URI to register with the provider: ${getSsoCallbackUrl(context.config)}`,
    );
}

// The secret comes from a file because arguments end up in shell history and in npm's log.
async function runSet({ context, company, options, output, resolvePath }) {
    const { issuer, clientId, clientSecretFile } = options;
    const clientSecret = await readFile(resolvePath(clientSecretFile), 'utf8');
    await saveSsoConnection(context, company.id, { issuer, clientId, clientSecret });
    await runShow({ context, company, output });
}

async function runRemove({ context, company, output }) {
    const wasConnected = await removeSsoConnection(context, company.id);
    output.printLine(
        wasConnected
            ? 'Removed the SSO connection and signed out everyone who used it.'
            : `${company.name} has no SSO connection.`,
    );
}

async function runUnlink({ context, company, output }, email) {
    const person = await resolvePerson(context, company, email);
    const wasLinked = await unlinkSsoIdentity(context, person.id);
    output.printLine(
        wasLinked
            ? `The next SSO sign-in of ${person.email} links their new provider account.`
            : `${person.email} is not linked to a provider account.`,
    );
}

export default function registerSsoCommands(program) {
    const sso = program.command('sso').description('connect an OpenID Connect provider');

    sso.command('show')
        .description('show the connection and the redirect URI')
        .action(createCompanyAction(runShow));

    sso.command('set')
        .description('create or replace the connection')
        .requiredOption('--issuer <url>', "the provider's issuer URL")
        .requiredOption('--client-id <id>', 'the client id that the provider issued')
        .requiredOption('--client-secret-file <file>', 'a file that holds the client secret')
        .action(createCompanyAction(runSet));

    sso.command('remove')
        .description('remove the connection and end its sessions')
        .action(createCompanyAction(runRemove));

    sso.command('unlink')
        .description('forget the provider account of a person, after it was recreated')
        .argument('<email>', "the person's email")
        .action(createCompanyAction(runUnlink));
}
