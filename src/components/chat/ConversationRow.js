import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useProfile } from '../../hooks/useProfile.js';
import { selectDraft } from '../../store/chat/chat.slice.js';
import { selectUnsentMessages } from '../../store/chat/outbox.slice.js';
import { getFirstName } from '../../utils/names.js';
import ActivityRow from '../common/ActivityRow.js';
import AppText from '../ui/AppText.js';
import CountBadge from '../ui/CountBadge.js';
import ConversationAvatar from './ConversationAvatar.js';

/** Returns {prefix?, prefixColor?, text}: a failed message, else the last message or the draft. */
function usePreview({ id, kind, lastMessage, unreadCount }) {
    const { t } = useTranslation();
    const { employee } = useProfile();
    const draft = useSelector(state => selectDraft(state, id)).trim();
    const failedMessage = useSelector(state =>
        selectUnsentMessages(state, id).find(message => message.status === 'failed'),
    );
    if (failedMessage) {
        return { prefix: t('chat.notSent'), prefixColor: 'danger', text: failedMessage.body };
    }
    if (draft && unreadCount === 0) {
        return { prefix: t('chat.draft'), prefixColor: 'brand', text: draft };
    }
    if (!lastMessage) {
        return { text: t('chat.noMessagesTitle') };
    }
    if (lastMessage.senderId === employee.id) {
        return { prefix: t('chat.you'), text: lastMessage.preview };
    }
    const prefix = kind === 'group' ? getFirstName(lastMessage.senderName) : undefined;
    return { prefix, text: lastMessage.preview };
}

function ConversationRow({ conversation, time, onPress }) {
    const { t } = useTranslation();
    const { kind, title, unreadCount: count } = conversation;
    const { prefix, prefixColor, text } = usePreview(conversation);
    const isUnread = count > 0;
    const textColor = isUnread ? 'text' : 'textSecondary';
    const name = isUnread ? t('common.unreadTab', { name: title, count }) : title;
    return (
        <ActivityRow
            aria-label={[name, prefix, text, time].filter(Boolean).join(', ')}
            leading={<ConversationAvatar kind={kind} title={title} size={46} />}
            title={title}
            time={time}
            isUnread={isUnread}
            isSingleLine
            badge={<CountBadge count={count} tone="brand" isFilled />}
            onPress={() => onPress(conversation)}
        >
            {Boolean(prefix) && (
                <AppText variant="bodyMedium" color={prefixColor ?? textColor}>
                    {`${prefix}: `}
                </AppText>
            )}
            {text.replace(/\s+/g, ' ')}
        </ActivityRow>
    );
}

export default memo(ConversationRow);
