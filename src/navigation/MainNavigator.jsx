import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePushToasts } from '../hooks/usePushToasts.js';
import { bindActionsToSource } from './bindActionsToSource.js';
import LiveBarDock from './LiveBarDock.jsx';
import ScreenBoundary from './ScreenBoundary.jsx';
import { stackRoutes } from './stackRoutes.js';
import TabNavigator from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

const renderScreen = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

const renderScreenWithLiveBar = ({ children }) => <LiveBarDock>{renderScreen({ children })}</LiveBarDock>;

export default function MainNavigator() {
    usePushToasts();

    return (
        <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={bindActionsToSource}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {stackRoutes.map(({ name, component, options, hidesLiveBar }) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={options}
                    layout={hidesLiveBar ? renderScreen : renderScreenWithLiveBar}
                />
            ))}
        </Stack.Navigator>
    );
}
