export default {
    greeting: {
        morning: 'Good morning, {{name}}',
        afternoon: 'Good afternoon, {{name}}',
        evening: 'Good evening, {{name}}',
    },
    menuTitle: 'Time and pay',
    menu: {
        TimeHistory: { title: 'Time history', subtitle: 'Hours, breaks and overtime' },
        Leave: { title: 'Leave', subtitle: 'Allowance and requests' },
        TeamAbsences: { title: 'Team absences', subtitle: 'Who is away, and when' },
        Documents: { title: 'Documents', subtitle: 'Payslips and company files' },
    },
};
