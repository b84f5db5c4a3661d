import HomeScreen from '../../screens/employee/HomeScreen.js';
import accountRoutes from './account.routes.js';
import attendanceRoutes from './attendance.routes.js';
import calendarRoutes from './calendar.routes.js';
import chatRoutes from './chat.routes.js';
import documentRoutes from './documents.routes.js';
import historyRoutes from './history.routes.js';
import leaveRoutes from './leave.routes.js';
import notificationRoutes from './notifications.routes.js';
import profileRoutes from './profile.routes.js';
import taskRoutes from './tasks.routes.js';

/**
 * A route is {name, component, isManagerOnly?, getId?}. With `tab` ({icon, activeIcon,
 * useBadgeCount?}) it is in the bottom bar, in the order of this list.
 */
const routes = [
    {
        name: 'Home',
        component: HomeScreen,
        tab: { icon: 'home-variant-outline', activeIcon: 'home-variant' },
    },
    ...calendarRoutes,
    ...chatRoutes,
    ...taskRoutes,
    ...profileRoutes,
    ...accountRoutes,
    ...attendanceRoutes,
    ...documentRoutes,
    ...historyRoutes,
    ...leaveRoutes,
    ...notificationRoutes,
];

export const tabRoutes = routes.filter(route => route.tab);
export const stackRoutes = routes.filter(route => !route.tab);
