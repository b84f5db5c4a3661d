import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens.js';
import Logo from '../common/Logo.js';
import ScreenLayout from '../common/ScreenLayout.js';
import AppText from '../ui/AppText.js';

export default function AuthLayout({ title, subtitle, children }) {
    const insets = useSafeAreaInsets();
    return (
        <ScreenLayout
            background="surface"
            header={<View style={{ height: insets.top }} />}
            contentStyle={styles.content}
        >
            <Logo size={64} />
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
    content: { gap: spacing.lg, padding: spacing.xl, paddingTop: 72 },
    titles: { gap: spacing.xs, marginBottom: spacing.md },
});
