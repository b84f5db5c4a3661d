import LiveAttendanceScreen from '../../screens/manager/LiveAttendanceScreen.js';

export default [{ name: 'LiveAttendance', component: LiveAttendanceScreen, isManagerOnly: true }];
