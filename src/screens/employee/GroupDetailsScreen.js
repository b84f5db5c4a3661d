import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ConversationAvatar from '../../components/chat/ConversationAvatar.js';
import LeaveGroupDialog from '../../components/chat/LeaveGroupDialog.js';
import MemberRow from '../../components/chat/MemberRow.js';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import AppText from '../../components/ui/AppText.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { chatApi } from '../../store/chat/chat.api.js';
import { spacing } from '../../theme/tokens.js';

function GroupOverview({ group: { id, name, memberIds }, onLeave }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <View style={styles.identity}>
                <ConversationAvatar kind="group" title={name} size={72} />
                <AppText variant="headline" isCentered>
                    {name}
                </AppText>
            </View>
            <ListGroup>
                <ListRow
                    icon="account-plus-outline"
                    title={t('chat.group.add')}
                    onPress={() => navigation.navigate('AddGroupMembers', { id, memberIds })}
                />
                <ListRow
                    icon="pencil-outline"
                    tone="schedule"
                    title={t('chat.group.rename')}
                    onPress={() => navigation.navigate('RenameGroup', { id, name })}
                />
                <ListRow
                    icon="exit-to-app"
                    tone="danger"
                    title={t('chat.leave.action')}
                    onPress={onLeave}
                />
            </ListGroup>
            <SectionHeader title={t('chat.group.memberCount', { count: memberIds.length })} />
        </>
    );
}

/** Route params: {id}. */
export default function GroupDetailsScreen({ route }) {
    const { t } = useTranslation();
    const { id } = route.params;
    const query = useCachedQuery(chatApi.endpoints.getConversation, id);
    const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
    const group = query.data;
    return (
        <ScreenLayout title={t('chat.group.details')} isScrollable={false}>
            <CardList
                query={query}
                items={group?.members}
                header={
                    group && (
                        <GroupOverview group={group} onLeave={() => setIsConfirmingLeave(true)} />
                    )
                }
                renderItem={member => <MemberRow member={member} />}
            />
            {isConfirmingLeave && (
                <LeaveGroupDialog conversationId={id} onClose={() => setIsConfirmingLeave(false)} />
            )}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
