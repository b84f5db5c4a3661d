export default {
    approve: 'Approve',
    reject: 'Reject',
    reasonPlaceholder: 'Reason, if rejecting (optional)',
};
