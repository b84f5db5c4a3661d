import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { chatApi } from '../../store/chat/chat.api.js';
import { selectUnsentMessages } from '../../store/chat/outbox.slice.js';
import { removeUnsentMessage } from '../../store/chat/outbox.thunks.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

export default function LeaveGroupDialog({ conversationId, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const unsentMessages = useSelector(state => selectUnsentMessages(state, conversationId));
    const [leaveGroup, { isLoading }] = chatApi.useLeaveGroupMutation();

    async function handleConfirm() {
        const { error } = await leaveGroup(conversationId);
        onClose();
        // not_found means that an earlier request succeeded and its reply was lost.
        if (error && error.code !== 'not_found') {
            showErrorToast(error);
            return;
        }
        unsentMessages.forEach(message => dispatch(removeUnsentMessage(message)));
        navigation.popToTop();
        showToast({ title: t('chat.leave.done') });
    }

    return (
        <ConfirmDialog
            icon="exit-to-app"
            tone="danger"
            title={t('chat.leave.title')}
            message={t(
                unsentMessages.length > 0 ? 'chat.leave.messageWithUnsent' : 'chat.leave.message',
            )}
            confirmLabel={t('chat.leave.confirm')}
            isLoading={isLoading}
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}
