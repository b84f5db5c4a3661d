import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens.js';
import Logo from '../common/Logo.js';
import ScreenLayout from '../common/ScreenLayout.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** With onBack, a back button replaces the logo, which leaves the fields above the keyboard. */
export default function AuthLayout({ title, subtitle, onBack, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
    return (
        <ScreenLayout
            background="surface"
            header={<View style={{ height: insets.top }} />}
            contentStyle={[styles.content, isTallWindow && !onBack && styles.tallContent]}
        >
            {onBack ? (
                <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
            ) : (
                <Logo size={64} />
            )}
            <View style={styles.titles}>
                <AppText variant="display" role="heading">
                    {title}
                </AppText>
                <AppText variant="bodyLarge" color="textSecondary">
                    {subtitle}
                </AppText>
            </View>
            {children}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    content: {
        width: '100%',
        maxWidth: 480,
        alignSelf: 'center',
        gap: spacing.lg,
        padding: spacing.xl,
    },
    tallContent: { paddingTop: 72 },
    titles: { gap: spacing.xs, marginBottom: spacing.sm },
});
