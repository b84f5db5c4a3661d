import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../../hooks/useProfile.js';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Icon from '../ui/Icon.js';

const AVATAR_SIZE = 68;
const MAX_HEADLINE_LENGTH = 28;

export default function ProfileHeader() {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const { employee, company } = useProfile();
    return (
        <View style={[styles.header, { backgroundColor: colors.action, paddingTop: insets.top }]}>
            {/* A tab stays mounted, so its status bar style must end when it loses focus. */}
            {isFocused && <StatusBar barStyle="light-content" />}
            <View style={styles.content}>
                <Avatar name={employee.fullName} size={AVATAR_SIZE} tone="brand" />
                <View style={styles.identity}>
                    <AppText
                        variant={
                            employee.fullName.length > MAX_HEADLINE_LENGTH ? 'section' : 'headline'
                        }
                        color="onAction"
                        role="heading"
                        isCompact
                        numberOfLines={3}
                    >
                        {employee.fullName}
                    </AppText>
                    <AppText color="onActionMuted" isCompact numberOfLines={2}>
                        {employee.email}
                    </AppText>
                    <View style={styles.company}>
                        <Icon name="office-building-outline" size={16} color="onAction" />
                        <AppText
                            variant="label"
                            color="onAction"
                            isCompact
                            numberOfLines={1}
                            style={styles.companyName}
                        >
                            {company.name}
                        </AppText>
                    </View>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xl,
    },
    identity: { flex: 1, gap: 2 },
    company: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: spacing.xs },
    companyName: { flexShrink: 1 },
});
