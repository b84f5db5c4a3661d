import nodemailer from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 15_000;

/** Sends one plain-text mail on its own connection. Rejects with the SMTP or network error. */
export async function sendMailNow({ config }, { to, subject, text }) {
    const transport = nodemailer.createTransport({
        url: config.smtpUrl,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
    });
    await transport.sendMail({ from: config.mailFrom, to: { address: to }, subject, text });
}
