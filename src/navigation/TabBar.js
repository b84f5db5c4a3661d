import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../components/ui/AppText.js';
import CountBadge from '../components/ui/CountBadge.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import { radii, spacing } from '../theme/tokens.js';

const useNoBadgeCount = () => 0;

function TabButton({ name, icon, activeIcon, useBadgeCount = useNoBadgeCount, isActive, onPress }) {
    const { t } = useTranslation();
    const { tones } = useTheme();
    const count = useBadgeCount();
    const label = t(`common.tabs.${name}`);
    const color = isActive ? 'brand' : 'textSecondary';
    return (
        <Touchable
            role="tab"
            aria-selected={isActive}
            aria-label={count > 0 ? t('common.unreadTab', { name: label, count }) : label}
            onPress={onPress}
            style={styles.tab}
        >
            <View style={[styles.indicator, isActive && { backgroundColor: tones.brand.tint }]}>
                <Icon name={isActive ? activeIcon : icon} color={color} />
                <View style={styles.badge}>
                    <CountBadge count={count} isFilled />
                </View>
            </View>
            <AppText variant="captionStrong" color={color} isCompact numberOfLines={1}>
                {label}
            </AppText>
        </Touchable>
    );
}

export default function TabBar({ tabRoutes, state, navigation, insets }) {
    const { colors } = useTheme();
    const themedStyle = {
        backgroundColor: colors.surface,
        borderTopColor: colors.border,
        paddingBottom: insets.bottom,
    };
    return (
        <View role="tablist" style={[styles.bar, themedStyle]}>
            {tabRoutes.map(({ name, tab }, index) => (
                <TabButton
                    key={name}
                    name={name}
                    isActive={state.index === index}
                    onPress={() => navigation.navigate(name)}
                    {...tab}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    indicator: {
        width: 54,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
    },
    badge: { position: 'absolute', top: -4, left: 30 },
});
