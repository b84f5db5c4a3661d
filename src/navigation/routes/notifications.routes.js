import NotificationsScreen from '../../screens/employee/NotificationsScreen.js';

export default [{ name: 'Notifications', component: NotificationsScreen }];
