import { describeNotification } from '@noonbell/domain/notificationText.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import ListRow from '../ui/ListRow.js';
import { getNotificationAppearance } from './notificationAppearance.js';

export default function NotificationRow({ notification, time, onPress }) {
    const { t, i18n } = useTranslation();
    const { tones } = useTheme();
    const { title, body } = describeNotification(notification, i18n.language);
    const isUnread = !notification.read;
    const labelParts = [isUnread && t('notifications.unread'), title, body, time];
    return (
        <ListRow
            {...getNotificationAppearance(notification)}
            aria-label={labelParts.filter(Boolean).join(', ')}
            title={title}
            onPress={() => onPress(notification)}
            trailing={
                <View style={styles.status}>
                    <AppText
                        variant={isUnread ? 'captionStrong' : 'caption'}
                        color={isUnread ? 'brand' : 'textSecondary'}
                        isTabular
                    >
                        {time}
                    </AppText>
                    <View style={[styles.dot, isUnread && { backgroundColor: tones.brand.fill }]} />
                </View>
            }
        >
            <AppText color={isUnread ? 'text' : 'textSecondary'} numberOfLines={3}>
                {body}
            </AppText>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    status: { alignItems: 'flex-end', gap: spacing.sm },
    dot: { width: 10, height: 10, borderRadius: radii.pill },
});
