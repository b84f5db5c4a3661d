import { PASSWORD_CODE_LIFETIME_MINUTES } from '@noonbell/domain/schemas/auth.js';

// A template returns {subject, paragraphs}. Quoted labels match those in src/i18n/<language>/auth.js.

const englishTemplates = {
    invitation: ({ fullName, companyName, email, signInMethod }) => ({
        subject: `${companyName} has invited you to Noonbell`,
        paragraphs: [
            `Hello ${fullName},`,
            `${companyName} uses Noonbell for clocking in, leave, shifts, tasks, chat and payslips. Your account is ready.`,
            {
                sso: `Open the Noonbell app, tap "Continue with company SSO" and enter this company name:\n\n${companyName}\n\nThen sign in as ${email}.`,
                password: `Open the Noonbell app and sign in as ${email} with the password that you already have. If you are signed in to another company, sign out first.`,
                code: `Open the Noonbell app, tap "First time here, or forgot your password?" and enter ${email}. We will send you a code so that you can choose a password.`,
            }[signInMethod],
        ],
    }),
    passwordCode: ({ code }) => ({
        subject: 'Your Noonbell code',
        paragraphs: [
            `Your Noonbell code is ${code}`,
            `Enter it in the app to choose your password. It works once, for ${PASSWORD_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone, not even your manager.`,
            'If you did not ask for it, ignore this message. Nothing has changed.',
        ],
    }),
    passwordChanged: () => ({
        subject: 'Your Noonbell password was changed',
        paragraphs: [
            'Your Noonbell password was changed, and your other devices were signed out.',
            'If it was not you, open the app, tap "First time here, or forgot your password?" to choose a new one, and tell your company.',
        ],
    }),
};

const spanishTemplates = {
    invitation: ({ fullName, companyName, email, signInMethod }) => ({
        subject: `${companyName} te ha invitado a Noonbell`,
        paragraphs: [
            `Hola, ${fullName}:`,
            `${companyName} usa Noonbell para fichajes, ausencias, turnos, tareas, chat y nóminas. Tu cuenta ya está lista.`,
            {
                sso: `Abre la app Noonbell, toca «Continuar con SSO» y escribe este nombre de empresa:\n\n${companyName}\n\nDespués, inicia sesión como ${email}.`,
                password: `Abre la app Noonbell e inicia sesión como ${email} con la contraseña que ya tienes. Si tienes abierta la sesión de otra empresa, ciérrala antes.`,
                code: `Abre la app Noonbell, toca «¿Primera vez o has olvidado la contraseña?» y escribe ${email}. Te enviaremos un código para que elijas una contraseña.`,
            }[signInMethod],
        ],
    }),
    passwordCode: ({ code }) => ({
        subject: 'Tu código de Noonbell',
        paragraphs: [
            `Tu código de Noonbell es ${code}`,
            `Escríbelo en la app para elegir tu contraseña. Sirve una sola vez, durante ${PASSWORD_CODE_LIFETIME_MINUTES} minutos. No lo compartas con nadie, ni siquiera con tu responsable.`,
            'Si no lo has pedido, ignora este mensaje. No ha cambiado nada.',
        ],
    }),
    passwordChanged: () => ({
        subject: 'Tu contraseña de Noonbell ha cambiado',
        paragraphs: [
            'Tu contraseña de Noonbell ha cambiado y se ha cerrado la sesión en tus otros dispositivos.',
            'Si no has sido tú, abre la app, toca «¿Primera vez o has olvidado la contraseña?» para elegir otra y avisa a tu empresa.',
        ],
    }),
};

const TEMPLATES_BY_LANGUAGE = { en: englishTemplates, es: spanishTemplates };

/** Returns {to, subject, text}. values holds `email`, `language` and the template's parameters. */
export function buildMail(templateName, values) {
    const { subject, paragraphs } = TEMPLATES_BY_LANGUAGE[values.language][templateName](values);
    return { to: values.email, subject, text: `${paragraphs.join('\n\n')}\n` };
}
