export default {
    title: 'Approvals',
    subtitle: 'Leave and corrections',
    approve: 'Approve',
    reject: 'Reject',
    reasonPlaceholder: 'Reason, if rejecting (optional)',
    filter: { label: 'Kind of request', all: 'All', leave: 'Leave', corrections: 'Corrections' },
    overlap: {
        approved: '{{name}} is also away {{period}}',
        pending: '{{name}} also asked for {{period}}',
        more_one: 'and {{count, number}} more person',
        more_other: 'and {{count, number}} more people',
    },
    decided: { approved: 'Leave approved', rejected: 'Leave rejected' },
    empty: {
        title: 'Nothing to decide',
        all: 'Leave and correction requests from your team appear here.',
        leave: 'Leave requests from your team appear here.',
        corrections: 'Correction requests from your team appear here.',
    },
};
