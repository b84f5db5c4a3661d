export default {
    welcome: 'Welcome to Noonbell',
    subtitle: 'Sign in with your company account.',
    email: 'Work email',
    password: 'Password',
    newPassword: 'New password',
    newPasswordHint: 'At least {{minLength}} characters. A few unrelated words work well.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    or: 'or',
    continueWithSso: 'Continue with company SSO',
    forgotPassword: 'First time here, or forgot your password?',
    request: {
        title: 'Set your password',
        subtitle: 'Enter the address that your company invited, and we will email you a code.',
        submit: 'Send code',
        hasCode: 'I already have a code',
    },
    reset: {
        title: 'Check your email',
        subtitle:
            'If this address has an account, we have sent it a code. Look in your spam folder too.',
        changeEmail: 'Use another address',
        code: '{{length}}-digit code',
        codeHint: 'Use the newest code. It works for {{minutes}} minutes.',
        submit: 'Save password and sign in',
        resend: 'Send a new code',
        resendIn: 'Send a new code in {{seconds}} s',
        resent: 'A new code is on its way',
    },
    sso: {
        title: 'Company SSO',
        subtitle: 'Sign in on your company’s own page. It brings you back here when you are done.',
        companyName: 'Company name',
        companyNameHint: 'As it is written in your invitation.',
        submit: 'Continue in the browser',
        redeeming: 'Signing you in…',
    },
    companies: {
        title: 'Choose a company',
        subtitle: 'You are signed in as {{email}}. To open another company later, sign in again.',
    },
    notLinked: {
        title: 'Your account is not linked to a company',
        subtitle: 'Ask your company to invite {{email}}, then sign in again.',
    },
    change: {
        title: 'Change password',
        currentPassword: 'Current password',
        note: 'You will stay signed in on this phone. Your other devices will be signed out.',
        submit: 'Save password',
        done: 'Password changed',
    },
    endReason: {
        expired: 'Your session has ended. Sign in again to continue.',
        deactivated: 'Your company has deactivated your account, so you were signed out.',
    },
    errors: {
        invalid_credentials: 'Wrong email or password.',
        employee_deactivated: 'Your company has deactivated your account.',
        rate_limited: 'Too many tries. Try again in {{retryAfterMinutes, number}} min.',
        malformed_code: 'Enter the {{length}} digits from the email',
        invalid_code: 'This code is wrong or has expired. Check it, or ask for a new one.',
        password_too_short: 'Use at least {{minLength}} characters',
        common_password: 'This password is too easy to guess. Choose another one.',
        wrong_password: 'This is not your current password',
        sso_not_configured:
            'No company with this name uses SSO. Check your invitation, or sign in with a password.',
        sso_failed:
            'Your company’s sign-in did not work. Try again, and tell your company if it keeps failing.',
        sso_denied: 'The company sign-in was cancelled or not allowed.',
        sso_expired: 'That company sign-in has expired. Start it again.',
        sso_email_unverified:
            'Your company’s sign-in has not confirmed your email address. Ask your company to check it.',
        sso_identity_mismatch:
            'Your address is linked to a different SSO user. Ask your company to reset the link.',
    },
};
