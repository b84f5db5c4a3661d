import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext.js';
import { spacing } from '../../theme/tokens.js';
import Logo from '../common/Logo.js';
import AppText from '../ui/AppText.js';

export default function AppVersion() {
    const { t } = useTranslation();
    const { settings } = useServices();
    return (
        <View style={styles.row}>
            <Logo size={20} />
            <AppText variant="captionMedium" color="textSecondary">
                {t('profile.settings.version', { version: settings.appVersion })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
    },
});
