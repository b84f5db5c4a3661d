export default {
    title: 'Aprobaciones',
    subtitle: 'Ausencias y correcciones',
    approve: 'Aprobar',
    reject: 'Rechazar',
    reasonPlaceholder: 'Motivo de rechazo (opcional)',
    filter: {
        label: 'Tipo de solicitud',
        all: 'Todas',
        leave: 'Ausencias',
        corrections: 'Correcciones',
    },
    overlap: {
        approved: '{{name}} también se ausenta: {{period}}',
        pending: '{{name}} también ha pedido días: {{period}}',
        more_one: 'y {{count, number}} persona más',
        more_other: 'y {{count, number}} personas más',
    },
    decided: { approved: 'Ausencia aprobada', rejected: 'Ausencia rechazada' },
    empty: {
        title: 'No hay nada pendiente',
        all: 'Aquí verás las solicitudes de ausencia y de corrección de tu equipo.',
        leave: 'Aquí verás las solicitudes de ausencia de tu equipo.',
        corrections: 'Aquí verás las solicitudes de corrección de tu equipo.',
    },
};
