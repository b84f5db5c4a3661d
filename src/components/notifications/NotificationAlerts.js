import { describeNotification } from '@noonbell/domain/notificationText.js';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useStore } from 'react-redux';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification.js';
import i18n from '../../i18n/i18n.js';
import { useServices } from '../../services/ServicesContext.js';
import { selectOpenConversationId } from '../../store/chat/chat.slice.js';
import { showToast } from '../../utils/toast.js';
import { getNotificationAppearance } from './notificationAppearance.js';

/** Shows each alert of the push service as a toast, except for the conversation on screen. */
export default function NotificationAlerts() {
    const { push } = useServices();
    const store = useStore();
    const openNotification = useOpenNotification();

    useEffect(() => {
        return push.onNotification(notification => {
            if (notification.targetId === selectOpenConversationId(store.getState())) {
                return;
            }
            const { title, body } = describeNotification(notification, i18n.language);
            showToast({
                ...getNotificationAppearance(notification),
                title,
                message: body,
                onPress: () => openNotification(notification),
            });
        });
    }, [push, store, openNotification]);

    // An alert must not stay on screen after its reader has signed out.
    useEffect(() => () => Toast.hide(), []);

    return null;
}
