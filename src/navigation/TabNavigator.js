import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { tabRoutes } from './routes/index.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar tabRoutes={tabRoutes} {...props} />;

export default function TabNavigator() {
    return (
        <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
            {tabRoutes.map(({ name, component }) => (
                <Tabs.Screen key={name} name={name} component={component} />
            ))}
        </Tabs.Navigator>
    );
}
