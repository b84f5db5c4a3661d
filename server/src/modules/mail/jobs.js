import { sendMailNow } from './transport.js';

export const jobHandlers = { sendMail: sendMailNow };
