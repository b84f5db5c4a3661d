import { describeNotification } from '@noonbell/domain/notificationText.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';
import ActivityRow from '../common/ActivityRow.js';
import IconTile from '../ui/IconTile.js';
import { getNotificationAppearance } from './notificationAppearance.js';

function NotificationRow({ notification, time, onPress }) {
    const { t, i18n } = useTranslation();
    const { tones } = useTheme();
    const { title, body } = describeNotification(notification, i18n.language);
    const isUnread = !notification.read;
    const labelParts = [isUnread && t('notifications.unread'), title, body, time];
    return (
        <ActivityRow
            aria-label={labelParts.filter(Boolean).join(', ')}
            leading={<IconTile {...getNotificationAppearance(notification)} />}
            title={title}
            time={time}
            isUnread={isUnread}
            badge={<View style={[styles.dot, isUnread && { backgroundColor: tones.brand.fill }]} />}
            onPress={() => onPress(notification)}
        >
            {body}
        </ActivityRow>
    );
}

export default memo(NotificationRow);

const styles = StyleSheet.create({
    dot: { width: 10, height: 10, borderRadius: radii.pill },
});
