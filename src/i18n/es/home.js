export default {
    greeting: {
        morning: 'Buenos días, {{name}}',
        afternoon: 'Buenas tardes, {{name}}',
        evening: 'Buenas noches, {{name}}',
    },
    menuTitle: 'Horas y nómina',
    menu: {
        TimeHistory: { title: 'Historial de horas', subtitle: 'Horas, pausas y horas extra' },
        Leave: { title: 'Ausencias', subtitle: 'Saldo y solicitudes' },
        TeamAbsences: { title: 'Ausencias del equipo', subtitle: 'Quién falta y cuándo' },
        Documents: { title: 'Documentos', subtitle: 'Nóminas y archivos de la empresa' },
    },
};
