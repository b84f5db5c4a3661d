import { createNativeStackNavigator } from '@react-navigation/native-stack';
import NotLinkedScreen from '../screens/auth/NotLinkedScreen.js';
import SignInScreen from '../screens/auth/SignInScreen.js';

const Stack = createNativeStackNavigator();

/** The screens before Home. hasSession is true for an account that has no company yet. */
export default function SignInNavigator({ hasSession }) {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {hasSession ? (
                <Stack.Screen name="NotLinked" component={NotLinkedScreen} />
            ) : (
                <Stack.Screen name="SignIn" component={SignInScreen} />
            )}
        </Stack.Navigator>
    );
}
