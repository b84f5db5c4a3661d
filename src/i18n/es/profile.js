export default {
    job: {
        title: 'Datos laborales',
        jobTitle: 'Puesto',
        department: 'Departamento',
        team: 'Equipo',
        manager: 'Responsable',
        contractHours: 'Horas de contrato',
        hoursPerWeek: '{{hours}}h semanales',
        startDate: 'Fecha de alta',
        notSet: 'Sin indicar',
        correctionHint: 'Tu empresa puede corregir estos datos.',
    },
    settings: {
        title: 'Ajustes',
        notifications: 'Notificaciones',
        language: 'Idioma',
        languageName: 'Español',
        account: 'Cuenta',
        signedInWith: {
            password: 'Sesión iniciada con contraseña',
            sso: 'Sesión iniciada con el SSO de la empresa',
        },
        changePassword: 'Cambiar contraseña',
        version: 'Noonbell, versión {{version}}',
    },
};
