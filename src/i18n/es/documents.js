export default {
    title: 'Documentos',
    views: {
        payslips: {
            label: 'Nóminas',
            emptyTitle: 'Aún no hay nóminas',
            emptyMessage:
                'Tus nóminas aparecerán aquí cuando tu empresa las publique. Solo tú puedes verlas.',
        },
        company: {
            label: 'Empresa',
            emptyTitle: 'Aún no hay documentos',
            emptyMessage:
                'Tu contrato y las normas de la empresa aparecerán aquí cuando se publiquen.',
        },
    },
    categories: { contract: 'Contratos', policy: 'Normas', other: 'Otros' },
    payslip: 'Nómina',
    private: 'Solo tú',
    saved: 'Guardado',
    downloading: 'Descargando {{percent}} %',
    downloadFailed: 'No se pudo descargar, inténtalo de nuevo',
    openFailed: 'No se pudo abrir este archivo',
    page: 'Página {{page}} de {{pageCount}}',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    errors: {
        file_unreadable: 'Puede que esté dañado o protegido con contraseña.',
        file_too_large: 'Elige un archivo de {{maxMegabytes}} MB como máximo.',
        file_type_not_allowed: 'Elige un PDF o una foto (JPEG, PNG o HEIC).',
        file_storage_unavailable:
            'El servidor no puede guardar archivos ahora. Avisa a la administración de tu empresa.',
    },
};
