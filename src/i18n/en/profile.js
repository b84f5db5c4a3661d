export default {
    job: {
        title: 'Job information',
        jobTitle: 'Job title',
        department: 'Department',
        team: 'Team',
        manager: 'Manager',
        contractHours: 'Contract hours',
        hoursPerWeek: '{{hours}}h a week',
        startDate: 'Start date',
        notSet: 'Not set',
        correctionHint: 'Your company admin can correct these details.',
    },
    settings: {
        title: 'Settings',
        notifications: 'Notifications',
        language: 'Language',
        languageName: 'English',
        account: 'Account',
        signedInWith: { password: 'Signed in with a password', sso: 'Signed in with company SSO' },
        changePassword: 'Change password',
        version: 'Noonbell, version {{version}}',
    },
};
