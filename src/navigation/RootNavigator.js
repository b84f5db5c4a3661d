import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useAppLanguage } from '../hooks/useAppLanguage.js';
import { ProfileContext } from '../hooks/useProfile.js';
import LaunchScreen from '../screens/auth/LaunchScreen.js';
import { selectIsRestored } from '../store/device.slice.js';
import { selectProfile } from '../store/session/session.slice.js';
import { buildNavigationTheme } from '../theme/theme.js';
import MainNavigator from './MainNavigator.js';
import SignInNavigator from './SignInNavigator.js';

export default function RootNavigator() {
    const theme = useTheme();
    const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
    const isRestored = useSelector(selectIsRestored);
    const profile = useSelector(selectProfile);
    useAppLanguage();

    if (!isRestored) {
        return <LaunchScreen />;
    }
    return (
        <ProfileContext value={profile}>
            <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                {profile?.employee ? (
                    <MainNavigator />
                ) : (
                    <SignInNavigator hasSession={profile !== null} />
                )}
            </NavigationContainer>
        </ProfileContext>
    );
}
