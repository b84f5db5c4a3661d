// The wording of notifications, shared by the inbox, alerts, API replies and mail.
import { formatDate, formatDateRange } from './format.js';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

// Each template is [title, body]. {day} is params.date; {period} is params.startDate to endDate.
const TEMPLATES = {
    en: {
        leave_requested: ['New leave request', '{actorName} asked for time off: {period}'],
        leave_approved: ['Leave approved', '{actorName} approved your request for {period}'],
        leave_rejected: ['Leave rejected', '{actorName} rejected your request for {period}'],
        leave_cancelled: ['Leave cancelled', '{actorName} cancelled their time off: {period}'],
        correction_requested: ['New correction request', '{actorName} asked to correct {day}'],
        correction_approved: [
            'Correction approved',
            '{actorName} approved your correction for {day}',
        ],
        correction_rejected: [
            'Correction rejected',
            '{actorName} rejected your correction for {day}',
        ],
        shifts_added: ['New on your schedule', '{actorName} scheduled you for {period}'],
        shift_changed: ['Shift changed', '{actorName} changed your shift on {day}'],
        shift_moved: ['Shift moved', '{actorName} moved your shift from {previousDay} to {day}'],
        shift_removed: ['Shift removed', '{actorName} removed your shift on {day}'],
        event_added: ['New team event', '{actorName} added “{title}” on {day}'],
        event_changed: ['Event changed', '{actorName} changed “{title}” on {day}'],
        event_removed: ['Event cancelled', '{actorName} cancelled “{title}” on {day}'],
        task_assigned: ['New task for you', '{actorName} assigned you “{title}”'],
        task_commented: ['New comment', '{actorName} commented on “{title}”'],
    },
    es: {
        leave_requested: [
            'Nueva solicitud de ausencia',
            '{actorName} ha pedido ausentarse: {period}',
        ],
        leave_approved: ['Ausencia aprobada', '{actorName} ha aprobado tu solicitud: {period}'],
        leave_rejected: ['Ausencia rechazada', '{actorName} ha rechazado tu solicitud: {period}'],
        leave_cancelled: ['Ausencia cancelada', '{actorName} ha cancelado su ausencia: {period}'],
        correction_requested: [
            'Nueva solicitud de corrección',
            '{actorName} ha pedido corregir el {day}',
        ],
        correction_approved: [
            'Corrección aprobada',
            '{actorName} ha aprobado tu corrección del {day}',
        ],
        correction_rejected: [
            'Corrección rechazada',
            '{actorName} ha rechazado tu corrección del {day}',
        ],
        shifts_added: ['Novedades en tu horario', '{actorName} te ha asignado turno: {period}'],
        shift_changed: ['Turno modificado', '{actorName} ha cambiado tu turno del {day}'],
        shift_moved: [
            'Turno trasladado',
            '{actorName} ha pasado tu turno del {previousDay} al {day}',
        ],
        shift_removed: ['Turno eliminado', '{actorName} ha eliminado tu turno del {day}'],
        event_added: ['Nuevo evento de equipo', '{actorName} ha añadido «{title}» el {day}'],
        event_changed: ['Evento modificado', '{actorName} ha cambiado «{title}» del {day}'],
        event_removed: ['Evento cancelado', '{actorName} ha cancelado «{title}» del {day}'],
        task_assigned: ['Tienes una tarea nueva', '{actorName} te ha asignado «{title}»'],
        task_commented: ['Nuevo comentario', '{actorName} ha comentado en «{title}»'],
    },
};

function describeMessage({ actorName, groupName, preview }) {
    return groupName
        ? { title: groupName, body: `${actorName}: ${preview}` }
        : { title: actorName, body: preview };
}

/** Returns {title, body} in language. A kind from a newer server keeps the server's wording. */
export function describeNotification(notification, language) {
    const { kind, params } = notification;
    if (kind === 'message_received') {
        return describeMessage(params);
    }
    const templates = TEMPLATES[language][kind];
    if (!templates) {
        return { title: notification.title, body: notification.body };
    }
    const values = {
        ...params,
        day: params.date && formatDate(params.date, 'long', language),
        previousDay: params.previousDate && formatDate(params.previousDate, 'long', language),
        period: params.startDate && formatDateRange(params.startDate, params.endDate, language),
    };
    const [title, body] = templates.map(template =>
        template.replace(PLACEHOLDER_PATTERN, (_placeholder, name) => values[name]),
    );
    return { title, body };
}
