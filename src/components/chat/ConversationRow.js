import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useProfile } from '../../hooks/useProfile.js';
import { selectDraft } from '../../store/chat/chat.slice.js';
import { selectUnsentMessages } from '../../store/chat/outbox.slice.js';
import { spacing } from '../../theme/tokens.js';
import { getFirstName } from '../../utils/names.js';
import AppText from '../ui/AppText.js';
import CountBadge from '../ui/CountBadge.js';
import Touchable from '../ui/Touchable.js';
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
        <Touchable
            aria-label={[name, prefix, text, time].filter(Boolean).join(', ')}
            onPress={() => onPress(conversation)}
            style={styles.row}
        >
            <ConversationAvatar kind={kind} title={title} size={46} />
            <View style={styles.lines}>
                <View style={styles.line}>
                    <AppText variant="rowTitle" numberOfLines={1} style={styles.fill}>
                        {title}
                    </AppText>
                    <AppText
                        variant={isUnread ? 'captionStrong' : 'caption'}
                        color={isUnread ? 'brand' : 'textSecondary'}
                    >
                        {time}
                    </AppText>
                </View>
                <View style={styles.line}>
                    <AppText color={textColor} numberOfLines={1} style={styles.fill}>
                        {Boolean(prefix) && (
                            <AppText variant="bodyMedium" color={prefixColor ?? textColor}>
                                {`${prefix}: `}
                            </AppText>
                        )}
                        {text.replace(/\s+/g, ' ')}
                    </AppText>
                    <CountBadge count={count} tone="brand" isFilled />
                </View>
            </View>
        </Touchable>
    );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
    },
    lines: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    fill: { flex: 1 },
});
