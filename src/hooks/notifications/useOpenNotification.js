import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { notificationsApi } from '../../store/notifications/notifications.api.js';

const ROUTES_BY_TARGET_TYPE = {
    leave_request: 'LeaveRequestDetail',
    correction_request: 'CorrectionDetail',
    task: 'TaskDetail',
    conversation: 'Conversation',
};

function navigateToTarget(navigation, { targetType, targetId, params }) {
    if (targetType === 'calendar_day') {
        const date = params.date ?? params.startDate;
        navigation.navigate('Tabs', { screen: 'Calendar', params: { date } }, { pop: true });
    } else {
        navigation.navigate(ROUTES_BY_TARGET_TYPE[targetType] ?? 'Notifications', { id: targetId });
    }
}

/** Returns a function that opens the target of a notification and marks it as read. */
export function useOpenNotification() {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    return useCallback(
        notification => {
            navigateToTarget(navigation, notification);
            if (!notification.read) {
                const { markNotificationRead } = notificationsApi.endpoints;
                dispatch(markNotificationRead.initiate(notification.id, { track: false }));
            }
        },
        [navigation, dispatch],
    );
}
