export default {
    greeting: {
        morning: 'Good morning, {{name}}',
        afternoon: 'Good afternoon, {{name}}',
        evening: 'Good evening, {{name}}',
    },
    menuTitle: 'Time and pay',
};
