import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import StackedRow from './StackedRow.js';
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
    const leadingElement = icon ? <IconTile icon={icon} tone={tone} /> : leading;
    const isStacked = useHasLargeText() && Boolean(leadingElement);
    const trailingElement = trailing ? (
        <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
    ) : (
        isPressable && <Icon name="chevron-right" color="textSecondary" size={20} />
    );
    const text = (
        <>
            <AppText variant="rowTitle" numberOfLines={isStacked ? 4 : 2}>
                {title}
            </AppText>
            {Boolean(subtitle) && (
                <AppText variant="caption" color={subtitleColor}>
                    {subtitle}
                </AppText>
            )}
            {children}
        </>
    );
    return (
        <Container style={[styles.row, style]} {...containerProps}>
            {isStacked ? (
                <StackedRow leading={leadingElement} trailing={trailingElement}>
                    {text}
                </StackedRow>
            ) : (
                <>
                    {leadingElement}
                    <View style={styles.text}>{text}</View>
                    {trailingElement}
                </>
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
    stackedTrailing: { flexShrink: 1, alignItems: 'flex-end' },
});
