import LeaveRequestDetailScreen from '../../screens/employee/LeaveRequestDetailScreen.js';
import LeaveScreen from '../../screens/employee/LeaveScreen.js';
import NewLeaveRequestScreen from '../../screens/employee/NewLeaveRequestScreen.js';
import TeamAbsencesScreen from '../../screens/employee/TeamAbsencesScreen.js';
import ApprovalsScreen from '../../screens/manager/ApprovalsScreen.js';

export default [
    { name: 'Leave', component: LeaveScreen },
    { name: 'NewLeaveRequest', component: NewLeaveRequestScreen },
    {
        name: 'LeaveRequestDetail',
        component: LeaveRequestDetailScreen,
        getId: ({ params }) => params.id,
    },
    { name: 'TeamAbsences', component: TeamAbsencesScreen },
    { name: 'Approvals', component: ApprovalsScreen, isManagerOnly: true },
];
