import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Touchable from './Touchable.js';

/**
 * `icon` and `tone` draw an icon tile, or `leading` gives another element. A pressable row without
 * `trailing` gets a chevron. children go under the subtitle.
 */
export default function ListRow({
    title,
    subtitle,
    subtitleColor = 'textSecondary',
    icon,
    tone,
    leading,
    trailing,
    children,
    style,
    ...containerProps
}) {
    const isPressable = Boolean(containerProps.onPress);
    const Container = isPressable ? Touchable : View;
    return (
        <Container style={[styles.row, style]} {...containerProps}>
            {icon ? <IconTile icon={icon} tone={tone} /> : leading}
            <View style={styles.text}>
                <AppText variant="rowTitle" numberOfLines={2}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" color={subtitleColor}>
                        {subtitle}
                    </AppText>
                )}
                {children}
            </View>
            {trailing ? (
                <View style={styles.trailing}>{trailing}</View>
            ) : (
                isPressable && <Icon name="chevron-right" color="textSecondary" size={20} />
            )}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: 11,
    },
    text: { flex: 1, gap: 1 },
    trailing: { maxWidth: '45%', alignItems: 'flex-end' },
});
