export default {
    greeting: {
        morning: 'Buenos días, {{name}}',
        afternoon: 'Buenas tardes, {{name}}',
        evening: 'Buenas noches, {{name}}',
    },
    menuTitle: 'Horas y nómina',
};
