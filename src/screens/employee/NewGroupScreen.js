import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import GroupNameForm from '../../components/chat/GroupNameForm.js';
import MemberRow from '../../components/chat/MemberRow.js';
import ListGroup from '../../components/ui/ListGroup.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useProfile } from '../../hooks/useProfile.js';
import { chatApi } from '../../store/chat/chat.api.js';

/** Route params: {people}, the other members. */
export default function NewGroupScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { people } = route.params;
    const members = [useProfile().employee, ...people];
    const [id] = useState(() => generateId());
    const [createConversation] = chatApi.useCreateConversationMutation();

    async function createGroup({ name }) {
        const memberIds = people.map(person => person.id);
        await createConversation({ id, kind: 'group', name, memberIds }).unwrap();
        if (navigation.isFocused()) {
            const [tabsRoute] = navigation.getState().routes;
            const conversationRoute = { name: 'Conversation', params: { id, title: name } };
            navigation.reset({ index: 1, routes: [tabsRoute, conversationRoute] });
        }
    }

    return (
        <GroupNameForm
            title={t('chat.group.new')}
            submitLabel={t('chat.group.create')}
            onSubmit={createGroup}
        >
            <SectionHeader title={t('chat.group.memberCount', { count: members.length })} />
            <ListGroup>
                {members.map(member => (
                    <MemberRow key={member.id} member={member} />
                ))}
            </ListGroup>
        </GroupNameForm>
    );
}
