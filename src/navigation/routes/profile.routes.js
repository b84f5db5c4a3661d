import ProfileScreen from '../../screens/employee/ProfileScreen.js';
import SettingsScreen from '../../screens/employee/SettingsScreen.js';

export default [
    {
        name: 'Me',
        component: ProfileScreen,
        tab: { icon: 'account-outline', activeIcon: 'account' },
    },
    { name: 'Settings', component: SettingsScreen },
];
