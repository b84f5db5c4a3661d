import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { notificationsApi } from '../../store/notifications/notifications.api.js';
import IconButton from '../ui/IconButton.js';

export default function NotificationBell() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { firstPage } = useCachedPages(notificationsApi.endpoints.listNotifications);
    const count = firstPage?.unreadCount ?? 0;
    const name = t('notifications.title');
    return (
        <IconButton
            icon="bell-outline"
            label={count > 0 ? t('common.unreadTab', { name, count }) : name}
            badgeCount={count}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
}
