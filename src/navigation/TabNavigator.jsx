import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ScreenBoundary from './ScreenBoundary.jsx';
import TabBar from './TabBar.jsx';
import { tabRoutes } from './tabRoutes.js';

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
            tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
        >
            {tabRoutes.map(({ name, component }) => (
                <Tabs.Screen key={name} name={name} component={component} />
            ))}
        </Tabs.Navigator>
    );
}
