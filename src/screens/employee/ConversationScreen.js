import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import Composer from '../../components/chat/Composer.js';
import MessageList from '../../components/chat/MessageList.js';
import QueryView from '../../components/common/QueryView.js';
import RetryBanner from '../../components/common/RetryBanner.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import Banner from '../../components/ui/Banner.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useMessageHistory } from '../../hooks/chat/useMessageHistory.js';
import { useOpenConversation } from '../../hooks/chat/useOpenConversation.js';
import { useUnsentMessages } from '../../hooks/chat/useUnsentMessages.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { chatApi, selectConversationSummary } from '../../store/chat/chat.api.js';
import { spacing } from '../../theme/tokens.js';

function NoMessages({ query }) {
    const { t } = useTranslation();
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noMessages}>
            <QueryView query={query}>
                {() => (
                    <EmptyMessage
                        icon="hand-wave-outline"
                        title={t('chat.noMessagesTitle')}
                        message={t('chat.noMessagesMessage')}
                    />
                )}
            </QueryView>
        </ScrollView>
    );
}

/** Route params: {id, title?}. `title` is shown until the conversation has loaded. */
export default function ConversationScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { id } = route.params;
    const store = useStore();
    // Read once, because opening the screen clears the unread count that places "New messages".
    const [summary] = useState(() => selectConversationSummary(store.getState(), id));
    const details = useCachedQuery(chatApi.endpoints.getConversation, id).data;
    const history = useMessageHistory(id);
    const unsentMessages = useUnsentMessages(id, history.messages);
    useOpenConversation(id, history.messages.at(-1)?.sequence);

    const { title, kind, members } = details ?? summary ?? route.params;
    const { error, refetch } = history.query;
    const isMember = error?.code !== 'not_found';
    const isGroup = kind === 'group';
    const hasMessages = isMember && history.messages.length + unsentMessages.length > 0;
    const isRecipientInactive = kind === 'direct' && members?.length === 1;
    const detailsAction = {
        icon: 'account-multiple-outline',
        label: t('chat.group.details'),
        onPress: () => navigation.navigate('GroupDetails', { id }),
    };
    return (
        <ScreenLayout
            title={title ?? t('common.tabs.Chat')}
            subtitle={isGroup && members && t('chat.group.memberCount', { count: members.length })}
            actions={isGroup && isMember ? [detailsAction] : []}
            isScrollable={false}
        >
            {hasMessages && error && (
                <View style={styles.banner}>
                    <RetryBanner errorCode={error.code} onRetry={refetch} />
                </View>
            )}
            {hasMessages ? (
                <MessageList
                    history={history}
                    unsentMessages={unsentMessages}
                    members={members}
                    isGroup={isGroup}
                    firstUnreadSequence={
                        summary?.unreadCount > 0 ? summary.lastReadSequence + 1 : null
                    }
                />
            ) : (
                <NoMessages query={history.query} />
            )}
            {isRecipientInactive && (
                <View style={styles.banner}>
                    <Banner message={t('chat.recipientInactive', { name: title })} />
                </View>
            )}
            {isMember && !isRecipientInactive && <Composer conversationId={id} />}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    noMessages: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
    banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
