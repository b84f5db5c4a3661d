import { createNativeStackNavigator } from '@react-navigation/native-stack';
import FormatProvider from '../components/common/FormatProvider.js';
import NotificationAlerts from '../components/notifications/NotificationAlerts.js';
import { useProfile } from '../hooks/useProfile.js';
import { stackRoutes } from './routes/index.js';
import TabNavigator from './TabNavigator.js';

const Stack = createNativeStackNavigator();

/** The one navigator of a signed-in person. Managers get extra routes. */
export default function MainNavigator() {
    const { isManager } = useProfile();
    return (
        <FormatProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                {stackRoutes
                    .filter(route => isManager || !route.isManagerOnly)
                    .map(({ name, component, getId }) => (
                        <Stack.Screen key={name} name={name} component={component} getId={getId} />
                    ))}
            </Stack.Navigator>
            <NotificationAlerts />
        </FormatProvider>
    );
}
