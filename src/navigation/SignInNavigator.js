import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import NotLinkedScreen from '../screens/auth/NotLinkedScreen.js';
import RequestCodeScreen from '../screens/auth/RequestCodeScreen.js';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen.js';
import SelectCompanyScreen from '../screens/auth/SelectCompanyScreen.js';
import SignInScreen from '../screens/auth/SignInScreen.js';
import SsoScreen from '../screens/auth/SsoScreen.js';
import { selectUnlinkedEmail } from '../store/auth/sso.slice.js';
import { selectProfile } from '../store/session/session.slice.js';

const Stack = createNativeStackNavigator();

function renderScreens({ isIdentified, hasCompanies }) {
    if (hasCompanies) {
        return <Stack.Screen name="SelectCompany" component={SelectCompanyScreen} />;
    }
    if (isIdentified) {
        return <Stack.Screen name="NotLinked" component={NotLinkedScreen} />;
    }
    return (
        <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
            <Stack.Screen name="Sso" component={SsoScreen} />
        </>
    );
}

/** The screens before Home. hasSession is true for an account that has no company yet. */
export default function SignInNavigator({ hasSession }) {
    const hasUnlinkedSsoIdentity = useSelector(selectUnlinkedEmail) !== null;
    const hasCompanies = useSelector(selectProfile)?.companies.length > 0;
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            {renderScreens({ isIdentified: hasSession || hasUnlinkedSsoIdentity, hasCompanies })}
        </Stack.Navigator>
    );
}
