import { StyleSheet } from 'react-native';
import Logo from '../common/Logo.js';
import TopBar from '../common/TopBar.js';
import NotificationBell from '../notifications/NotificationBell.js';
import AppText from '../ui/AppText.js';

export default function HomeHeader() {
    return (
        <TopBar>
            <Logo size={32} />
            <AppText variant="headline" role="heading" isCompact style={styles.wordmark}>
                Noonbell
            </AppText>
            <NotificationBell />
        </TopBar>
    );
}

const styles = StyleSheet.create({
    wordmark: { flex: 1 },
});
