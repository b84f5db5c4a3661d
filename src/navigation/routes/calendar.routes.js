import CalendarScreen from '../../screens/employee/CalendarScreen.js';
import EditShiftScreen from '../../screens/manager/EditShiftScreen.js';
import EventFormScreen from '../../screens/manager/EventFormScreen.js';
import NewShiftScreen from '../../screens/manager/NewShiftScreen.js';

export default [
    {
        name: 'Calendar',
        component: CalendarScreen,
        tab: { icon: 'calendar-month-outline', activeIcon: 'calendar-month' },
    },
    { name: 'NewShift', component: NewShiftScreen, isManagerOnly: true },
    { name: 'EditShift', component: EditShiftScreen, isManagerOnly: true },
    { name: 'EventForm', component: EventFormScreen, isManagerOnly: true },
];
