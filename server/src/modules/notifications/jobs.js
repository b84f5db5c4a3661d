import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { buildNotification } from '@noonbell/domain/notifications.js';
import { runInTransaction } from '../../database/transaction.js';
import { enqueueMails } from '../mail/queue.js';
import { claimUnreadForMail } from './queries.js';

const MAIL_DELAY_MS = 10 * MINUTE_MS;

const MAIL_TEXT = {
    en: {
        buildSubject: count => `${count} unread notifications in Noonbell`,
        footer: 'Open Noonbell for the details. You can turn these emails off in Settings.',
    },
    es: {
        buildSubject: count => `${count} notificaciones sin leer en Noonbell`,
        footer: 'Abre Noonbell para ver los detalles. Puedes desactivar estos correos en Ajustes.',
    },
};

function listEnabledItems({ notifications, language, mutedCategories }) {
    return notifications
        .map(notification => buildNotification(notification, language))
        .filter(item => !mutedCategories.includes(item.category));
}

function buildMail({ email, language, items }) {
    const { buildSubject, footer } = MAIL_TEXT[language];
    return {
        to: email,
        subject: items.length === 1 ? items[0].title : buildSubject(items.length),
        text: [...items.map(item => `${item.title}\n${item.body}`), footer].join('\n\n'),
    };
}

/** A closed app receives no alerts, so each person gets one mail with what has stayed unread. */
function mailUnreadNotifications(rootContext) {
    return runInTransaction(rootContext, async context => {
        const createdUntil = new Date(context.clock.now().getTime() - MAIL_DELAY_MS);
        const recipients = await claimUnreadForMail(context.db, createdUntil);
        const mails = recipients
            .map(recipient => ({ ...recipient, items: listEnabledItems(recipient) }))
            .filter(recipient => recipient.items.length > 0)
            .map(buildMail);
        await enqueueMails(context, mails);
    });
}

export const jobHandlers = { mailUnreadNotifications };
export const jobSchedules = { mailUnreadNotifications: '* * * * *' };
