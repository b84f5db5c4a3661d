export default {
    approve: 'Aprobar',
    reject: 'Rechazar',
    reasonPlaceholder: 'Motivo del rechazo (opcional)',
};
