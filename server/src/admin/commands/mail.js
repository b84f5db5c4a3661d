import { ConfigError } from '../../config.js';
import { sendMailNow } from '../../modules/mail/transport.js';
import { createAction } from '../actions.js';
import { parseEmail } from '../peopleOptions.js';

const TEST_MAIL = {
    subject: 'Noonbell test mail',
    text: 'Your Noonbell server can send mail. Invitations and sign-in codes will arrive the same way.',
};

// It bypasses the queue, so that the operator sees the SMTP server's reply.
async function runTest({ context, output }, email) {
    try {
        await sendMailNow(context, { ...TEST_MAIL, to: email });
    } catch (cause) {
        throw new ConfigError(
            `The mail was not sent (${cause.message}). Check SMTP_URL and MAIL_FROM.`,
            { cause },
        );
    }
    output.printLine(`The SMTP server accepted a test mail for ${email}.`);
}

export default function registerMailCommands(program) {
    program
        .command('mail')
        .description('check the mail settings')
        .command('test')
        .description('send a test mail now')
        .argument('<email>', 'the recipient', parseEmail)
        .action(createAction(runTest));
}
