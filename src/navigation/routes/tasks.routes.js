import ProjectDetailScreen from '../../screens/employee/ProjectDetailScreen.js';
import TaskDetailScreen from '../../screens/employee/TaskDetailScreen.js';
import TaskFormScreen from '../../screens/employee/TaskFormScreen.js';
import TasksScreen from '../../screens/employee/TasksScreen.js';
import ProjectFormScreen from '../../screens/manager/ProjectFormScreen.js';

const getId = ({ params }) => params.id;

export default [
    {
        name: 'Tasks',
        component: TasksScreen,
        tab: { icon: 'checkbox-marked-circle-outline', activeIcon: 'checkbox-marked-circle' },
    },
    { name: 'ProjectDetail', component: ProjectDetailScreen, getId },
    { name: 'ProjectForm', component: ProjectFormScreen, isManagerOnly: true },
    { name: 'TaskDetail', component: TaskDetailScreen, getId },
    { name: 'TaskForm', component: TaskFormScreen },
];
