import CorrectionDetailScreen from '../../screens/employee/CorrectionDetailScreen.js';
import CorrectionScreen from '../../screens/employee/CorrectionScreen.js';
import CorrectionsScreen from '../../screens/employee/CorrectionsScreen.js';
import TimeHistoryScreen from '../../screens/employee/TimeHistoryScreen.js';
import WorkDayScreen from '../../screens/employee/WorkDayScreen.js';

export default [
    { name: 'TimeHistory', component: TimeHistoryScreen },
    { name: 'WorkDay', component: WorkDayScreen },
    { name: 'Correction', component: CorrectionScreen },
    { name: 'Corrections', component: CorrectionsScreen },
    { name: 'CorrectionDetail', component: CorrectionDetailScreen },
];
