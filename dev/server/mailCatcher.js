import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that passes {to, subject, text, html} to onMail. */
export async function startMailCatcher({ port = 0, onMail }) {
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, _session, callback) {
            simpleParser(stream).then(({ to, subject, text, html }) => {
                onMail({ to: to.value[0].address, subject, text, html });
                callback();
            }, callback);
        },
    });
    // A client that disconnects abruptly raises an error event. A listen error still rejects below.
    smtpServer.on('error', () => {});
    const listener = smtpServer.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    return {
        url: `smtp://127.0.0.1:${listener.address().port}`,
        stop: () => new Promise(resolve => smtpServer.close(resolve)),
    };
}
