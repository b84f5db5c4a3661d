export default {
    welcome: 'Welcome to Noonbell',
    subtitle: 'Sign in with your company account.',
    email: 'Work email',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    notLinkedTitle: 'Your account is not linked to a company',
    notLinkedMessage: 'Ask your company to invite {{email}}, then sign in again.',
    endReason: {
        expired: 'Your session has ended. Sign in again to continue.',
        deactivated: 'Your company has deactivated your account, so you were signed out.',
    },
    errors: {
        invalid_credentials: 'Wrong email or password.',
        employee_deactivated: 'Your company has deactivated your account.',
    },
};
