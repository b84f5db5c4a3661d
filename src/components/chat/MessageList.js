import { countReaders } from '@noonbell/domain/chat.js';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import { LIST_DRAW_DISTANCE, TOUCH_TARGET, spacing } from '../../theme/tokens.js';
import TimezoneNote from '../common/TimezoneNote.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import MessageRow from './MessageRow.js';

const CHAT_SCROLLING = {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: 0.2,
    animateAutoScrollToBottom: false,
};
const SCROLLED_BACK_DISTANCE = 400;

const getMessageKey = message => message.id;

/** Keeps its height when empty, so the messages under it do not move. */
function OlderMessagesStatus({ history: { hasOlder, hasOlderFailed, loadOlder } }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <View style={styles.olderStatus}>
            {hasOlderFailed && (
                <Button
                    variant="text"
                    icon="refresh"
                    label={t('chat.loadOlder')}
                    onPress={loadOlder}
                />
            )}
            {hasOlder && !hasOlderFailed && (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
            )}
        </View>
    );
}

/** history is the result of useMessageHistory. unsentMessages follow its messages. */
export default function MessageList({
    history,
    unsentMessages,
    members = [],
    isGroup,
    firstUnreadSequence,
}) {
    const { t } = useTranslation();
    const { employee } = useProfile();
    const formatters = useFormat();
    const listRef = useRef(null);
    const [isScrolledBack, setIsScrolledBack] = useState(false);
    // A row's separators depend on the message before it. The oldest loaded message is withheld
    // until that one is known, so no row changes height when an older page arrives.
    const withheldMessage = history.hasOlder ? history.messages[0] : undefined;
    const messages = useMemo(
        () => [...history.messages.slice(withheldMessage ? 1 : 0), ...unsentMessages],
        [history.messages, withheldMessage, unsentMessages],
    );

    const lastUnsentId = unsentMessages.at(-1)?.id;
    useEffect(() => {
        if (lastUnsentId) {
            listRef.current.scrollToEnd({ animated: false });
        }
    }, [lastUnsentId]);

    function handleScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
        const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
        setIsScrolledBack(distanceToEnd > SCROLLED_BACK_DISTANCE);
    }

    function renderMessage({ item: message, index }) {
        return (
            <MessageRow
                message={message}
                previousMessage={messages[index - 1] ?? withheldMessage}
                isFirstUnread={message.sequence === firstUnreadSequence}
                isGroup={isGroup}
                readerCount={message.senderId === employee.id ? countReaders(message, members) : 0}
                formatters={formatters}
            />
        );
    }

    return (
        <View style={styles.container}>
            <FlashList
                ref={listRef}
                data={messages}
                renderItem={renderMessage}
                keyExtractor={getMessageKey}
                ListHeaderComponent={<OlderMessagesStatus history={history} />}
                ListFooterComponent={TimezoneNote}
                ListFooterComponentStyle={styles.footer}
                maintainVisibleContentPosition={CHAT_SCROLLING}
                drawDistance={LIST_DRAW_DISTANCE}
                onStartReached={history.loadOlder}
                onStartReachedThreshold={1}
                onScroll={handleScroll}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                contentContainerStyle={styles.content}
            />
            {isScrolledBack && (
                <View style={styles.latestButton}>
                    <IconButton
                        icon="chevron-double-down"
                        variant="filled"
                        label={t('chat.scrollToLatest')}
                        onPress={() => listRef.current.scrollToEnd({ animated: false })}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    content: { paddingHorizontal: spacing.lg },
    footer: { paddingVertical: 6 },
    olderStatus: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    latestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
