export default {
    title: 'Documents',
    views: {
        payslips: {
            label: 'Payslips',
            emptyTitle: 'No payslips yet',
            emptyMessage:
                'Your payslips appear here when your company publishes them. Only you can see them.',
        },
        company: {
            label: 'Company',
            emptyTitle: 'No documents yet',
            emptyMessage: 'Your contract and company policies appear here when they are published.',
        },
    },
    categories: { contract: 'Contracts', policy: 'Policies', other: 'Other' },
    payslip: 'Payslip',
    private: 'Only you',
    saved: 'Saved',
    downloading: 'Downloading {{percent}}%',
    downloadFailed: 'Could not download, try again',
    openFailed: 'Could not open this file',
    page: 'Page {{page}} of {{pageCount}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    errors: {
        file_unreadable: 'It may be damaged or protected with a password.',
        file_too_large: 'Choose a file of {{maxMegabytes}} MB at most.',
        file_type_not_allowed: 'Choose a PDF or a photo (JPEG, PNG or HEIC).',
        file_storage_unavailable:
            'The server cannot save files right now. Tell your company admin.',
    },
};
