export default {
    errors: {
        file_too_large: 'Choose a file of {{maxMegabytes}} MB at most.',
        file_type_not_allowed: 'Choose a PDF or a photo (JPEG, PNG or HEIC).',
        file_storage_unavailable:
            'The server cannot save files right now. Tell your company admin.',
    },
};
