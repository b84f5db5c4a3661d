import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import ConversationRow from '../../components/chat/ConversationRow.js';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { useFormat } from '../../hooks/useFormat.js';
import { chatApi } from '../../store/chat/chat.api.js';

export default function ChatListScreen({ navigation }) {
    const { t } = useTranslation();
    const { formatTimestamp } = useFormat();
    const query = useCachedPages(chatApi.endpoints.listConversations);
    const openConversation = useCallback(
        ({ id, title }) => navigation.navigate('Conversation', { id, title }),
        [navigation],
    );
    const startConversation = () => navigation.navigate('NewConversation');
    return (
        <ScreenLayout
            title={t('common.tabs.Chat')}
            actions={[{ icon: 'plus', label: t('chat.new.title'), onPress: startConversation }]}
            isScrollable={false}
        >
            <CardList
                query={query}
                renderItem={conversation => (
                    <ConversationRow
                        conversation={conversation}
                        time={formatTimestamp(conversation.lastActivityAt)}
                        onPress={openConversation}
                    />
                )}
                empty={
                    <EmptyMessage
                        icon="chat-outline"
                        title={t('chat.emptyTitle')}
                        message={t('chat.emptyMessage')}
                        action={{ label: t('chat.emptyAction'), onPress: startConversation }}
                    />
                }
            />
        </ScreenLayout>
    );
}
