export default {
    welcome: 'Hola, esto es Noonbell',
    subtitle: 'Inicia sesión con tu cuenta de empresa.',
    email: 'Correo del trabajo',
    password: 'Contraseña',
    newPassword: 'Nueva contraseña',
    newPasswordHint: 'Al menos {{minLength}} caracteres. Prueba con varias palabras sin relación.',
    showPassword: 'Mostrar la contraseña',
    hidePassword: 'Ocultar la contraseña',
    signIn: 'Iniciar sesión',
    or: 'o',
    continueWithSso: 'Continuar con SSO',
    forgotPassword: '¿Primera vez o has olvidado la contraseña?',
    request: {
        title: 'Elige tu contraseña',
        subtitle: 'Escribe la dirección que ha invitado tu empresa y te enviaremos un código.',
        submit: 'Enviar código',
        hasCode: 'Ya tengo un código',
    },
    reset: {
        title: 'Revisa tu correo',
        subtitle:
            'Si esta dirección tiene cuenta, le hemos enviado un código. Mira también en spam.',
        changeEmail: 'Usar otra dirección',
        code: 'Código de {{length}} cifras',
        codeHint: 'Usa el más reciente. Dura {{minutes}} minutos.',
        submit: 'Guardar e iniciar sesión',
        resend: 'Enviar otro código',
        resendIn: 'Enviar otro código en {{seconds}} s',
        resent: 'Hay otro código en camino',
    },
    sso: {
        title: 'SSO de empresa',
        subtitle: 'Inicia sesión en la página de tu empresa. Al terminar, volverás aquí.',
        companyName: 'Nombre de la empresa',
        companyNameHint: 'Tal como aparece en tu invitación.',
        submit: 'Continuar en el navegador',
        redeeming: 'Iniciando sesión…',
    },
    companies: {
        title: 'Elige una empresa',
        subtitle:
            'Has entrado como {{email}}. Para abrir otra empresa más tarde, vuelve a iniciar sesión.',
    },
    notLinked: {
        title: 'Tu cuenta no está vinculada a una empresa',
        subtitle: 'Pide a tu empresa que invite a {{email}} y vuelve a iniciar sesión.',
    },
    change: {
        title: 'Cambiar contraseña',
        currentPassword: 'Contraseña actual',
        note: 'Tu sesión seguirá abierta en este teléfono y se cerrará en tus otros dispositivos.',
        submit: 'Guardar contraseña',
        done: 'Contraseña cambiada',
    },
    endReason: {
        expired: 'Tu sesión ha terminado. Inicia sesión de nuevo para continuar.',
        deactivated: 'Tu empresa ha desactivado tu cuenta y se ha cerrado tu sesión.',
    },
    errors: {
        invalid_credentials: 'El correo o la contraseña no son correctos.',
        employee_deactivated: 'Tu empresa ha desactivado tu cuenta.',
        rate_limited: 'Demasiados intentos. Vuelve a probar en {{retryAfterMinutes, number}} min.',
        malformed_code: 'Escribe las {{length}} cifras del correo',
        invalid_code: 'El código no es correcto o ha caducado. Revísalo o pide otro.',
        password_too_short: 'Usa al menos {{minLength}} caracteres',
        common_password: 'Esta contraseña es muy fácil de adivinar. Elige otra.',
        wrong_password: 'Esta no es tu contraseña actual',
        sso_not_configured:
            'Ninguna empresa con este nombre usa SSO. Revisa tu invitación o entra con contraseña.',
        sso_failed:
            'El acceso de tu empresa no ha funcionado. Vuelve a probar y, si sigue fallando, avisa a tu empresa.',
        sso_denied: 'El acceso de empresa se ha cancelado o no está permitido.',
        sso_expired: 'Ese acceso de empresa ha caducado. Empieza de nuevo.',
        sso_email_unverified:
            'El acceso de tu empresa no ha confirmado tu correo. Pide a tu empresa que lo revise.',
        sso_identity_mismatch:
            'Tu dirección está vinculada a otro usuario de SSO. Pide a tu empresa que restablezca el vínculo.',
    },
};
