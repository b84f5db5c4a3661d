export default {
    welcome: 'Hola, esto es Noonbell',
    subtitle: 'Inicia sesión con tu cuenta de empresa.',
    email: 'Correo del trabajo',
    password: 'Contraseña',
    showPassword: 'Mostrar la contraseña',
    hidePassword: 'Ocultar la contraseña',
    signIn: 'Iniciar sesión',
    notLinkedTitle: 'Tu cuenta no está vinculada a una empresa',
    notLinkedMessage: 'Pide a tu empresa que invite a {{email}} y vuelve a iniciar sesión.',
    endReason: {
        expired: 'Tu sesión ha terminado. Inicia sesión de nuevo para continuar.',
        deactivated: 'Tu empresa ha desactivado tu cuenta y se ha cerrado tu sesión.',
    },
    errors: {
        invalid_credentials: 'El correo o la contraseña no son correctos.',
        employee_deactivated: 'Tu empresa ha desactivado tu cuenta.',
    },
};
