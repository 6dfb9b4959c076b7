import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useServices } from '../context/ServicesContext.jsx';
import PasswordResetScreen from '../screens/auth/PasswordResetScreen.jsx';
import SignInScreen from '../screens/auth/SignInScreen.jsx';
import SignUpScreen from '../screens/auth/SignUpScreen.jsx';

const Stack = createNativeStackNavigator();

export default function AuthNavigator() {
    const { hasSignedIn } = useServices().devicePreferences.getSnapshot();

    return (
        <Stack.Navigator
            initialRouteName={hasSignedIn ? 'SignIn' : 'SignUp'}
            screenOptions={{ headerShown: false, animation: 'fade' }}
        >
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </Stack.Navigator>
    );
}
