import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconTile from './IconTile.js';

/** The first-use or failure message of a list. action is {label, icon?, onPress}. */
export default function EmptyMessage({ icon, tone = 'brand', title, message, action }) {
    return (
        <View style={styles.container}>
            <IconTile icon={icon} tone={tone} size={64} />
            <View style={styles.text}>
                <AppText variant="section" isCentered>
                    {title}
                </AppText>
                {Boolean(message) && (
                    <AppText color="textSecondary" isCentered>
                        {message}
                    </AppText>
                )}
            </View>
            {action && <Button variant="tonal" style={styles.action} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xxl,
    },
    text: { maxWidth: 300, gap: spacing.xs },
    action: { paddingHorizontal: spacing.xl },
});
