import { MINUTE_MS, toEpochMs, toZonedDate } from '@noonbell/domain/dates.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile.js';
import { spacing } from '../../theme/tokens.js';
import MessageBubble from './MessageBubble.js';
import MessageSeparator from './MessageSeparator.js';
import UnsentActions from './UnsentActions.js';

const MAX_SERIES_GAP_MS = 5 * MINUTE_MS;

/** A series is a run of messages that one person sent close together. */
function continuesSeries(message, previousMessage) {
    const gapMs = toEpochMs(message.createdAt) - toEpochMs(previousMessage.createdAt);
    return message.senderId === previousMessage.senderId && gapMs <= MAX_SERIES_GAP_MS;
}

function describeDelivery(t, { status, readerCount, isGroup }) {
    if (status) {
        return status === 'sending' ? t('chat.sending') : null;
    }
    if (readerCount === 0) {
        return t('chat.sent');
    }
    return isGroup ? t('chat.readBy', { count: readerCount }) : t('chat.read');
}

/** A message with the separators above it. An unsent message has a `status` and no `sequence`. */
function MessageRow({ message, previousMessage, isFirstUnread, isGroup, readerCount, formatters }) {
    const { t } = useTranslation();
    const { employee, company } = useProfile();
    const isOwn = message.senderId === employee.id;
    const date = toZonedDate(message.createdAt, company.timezone);
    const startsDay =
        !previousMessage || toZonedDate(previousMessage.createdAt, company.timezone) !== date;
    const startsSeries = startsDay || isFirstUnread || !continuesSeries(message, previousMessage);
    const delivery = isOwn && describeDelivery(t, { status: message.status, readerCount, isGroup });
    return (
        <View style={startsSeries ? styles.seriesStart : styles.continuation}>
            {startsDay && <MessageSeparator label={formatters.formatRelativeDate(date, 'long')} />}
            {isFirstUnread && <MessageSeparator label={t('chat.newMessages')} tone="brand" />}
            <MessageBubble
                body={message.body}
                isOwn={isOwn}
                senderName={isGroup && !isOwn && startsSeries ? message.senderName : null}
                caption={[formatters.formatTime(message.createdAt), delivery]
                    .filter(Boolean)
                    .join(' · ')}
            />
            {message.status === 'failed' && <UnsentActions key={message.id} message={message} />}
        </View>
    );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
    seriesStart: { paddingTop: spacing.sm },
    continuation: { paddingTop: 3 },
});
