import { toZonedDate } from '@noonbell/domain/dates.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import NotificationRow from '../../components/notifications/NotificationRow.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification.js';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import { notificationsApi } from '../../store/notifications/notifications.api.js';
import { showErrorToast } from '../../utils/toast.js';

function insertDaySections(notifications, timezone, formatRelativeDate) {
    const dates = notifications.map(item => toZonedDate(item.createdAt, timezone));
    return notifications.flatMap((item, index) => {
        const date = dates[index];
        return date === dates[index - 1]
            ? [item]
            : [{ id: `day-${item.id}`, sectionTitle: formatRelativeDate(date, 'long') }, item];
    });
}

export default function NotificationsScreen() {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const { formatRelativeDate, formatTime } = useFormat();
    const query = useCachedPages(notificationsApi.endpoints.listNotifications);
    const [markAllRead] = notificationsApi.useMarkAllNotificationsReadMutation();
    const openNotification = useOpenNotification();
    const items = useMemo(
        () => insertDaySections(query.data ?? [], timezone, formatRelativeDate),
        [query.data, timezone, formatRelativeDate],
    );
    const unreadCount = query.firstPage?.unreadCount ?? 0;
    const markAllAction = {
        icon: 'check-all',
        label: t('notifications.markAllRead'),
        onPress: () => markAllRead().unwrap().catch(showErrorToast),
    };
    return (
        <ScreenLayout
            title={t('notifications.title')}
            subtitle={unreadCount > 0 && t('notifications.unreadCount', { count: unreadCount })}
            actions={unreadCount > 0 ? [markAllAction] : []}
            isScrollable={false}
        >
            <CardList
                query={query}
                items={items}
                header={<TimezoneNote />}
                renderItem={item => (
                    <NotificationRow
                        notification={item}
                        time={formatTime(item.createdAt)}
                        onPress={openNotification}
                    />
                )}
                empty={
                    <EmptyMessage
                        icon="bell-outline"
                        title={t('notifications.emptyTitle')}
                        message={t('notifications.emptyMessage')}
                    />
                }
            />
        </ScreenLayout>
    );
}
