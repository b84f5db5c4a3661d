export default {
    errors: {
        file_too_large: 'Elige un archivo de {{maxMegabytes}} MB como máximo.',
        file_type_not_allowed: 'Elige un PDF o una foto (JPEG, PNG o HEIC).',
        file_storage_unavailable:
            'El servidor no puede guardar archivos ahora. Avisa a la administración de tu empresa.',
    },
};
