import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import PeopleSelection from '../../components/chat/PeopleSelection.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import Button from '../../components/ui/Button.js';
import { useProfile } from '../../hooks/useProfile.js';
import { chatApi } from '../../store/chat/chat.api.js';
import { getFirstName } from '../../utils/names.js';
import { showErrorToast } from '../../utils/toast.js';

export default function NewConversationScreen({ navigation }) {
    const { t } = useTranslation();
    const { employee } = useProfile();
    const [people, setPeople] = useState([]);
    const [createConversation, { isLoading }] = chatApi.useCreateConversationMutation();

    async function openDirectConversation() {
        const request = { id: generateId(), kind: 'direct', memberIds: [people[0].id] };
        const { data, error } = await createConversation(request);
        if (error) {
            showErrorToast(error);
        } else if (navigation.isFocused()) {
            navigation.replace('Conversation', { id: data.id, title: data.title });
        }
    }

    function renderAction() {
        if (people.length > 1) {
            return (
                <Button
                    icon="account-group-outline"
                    label={t('chat.new.startGroup', { count: people.length + 1 })}
                    onPress={() => navigation.navigate('NewGroup', { people })}
                />
            );
        }
        return (
            <Button
                icon="chat-outline"
                label={t('chat.new.startDirect', { name: getFirstName(people[0].fullName) })}
                isLoading={isLoading}
                onPress={openDirectConversation}
            />
        );
    }

    return (
        <ScreenLayout
            title={t('chat.new.title')}
            isScrollable={false}
            footer={people.length > 0 && renderAction()}
        >
            <PeopleSelection
                hint={t('chat.new.hint')}
                selectedPeople={people}
                hiddenIds={[employee.id]}
                onChange={setPeople}
            />
        </ScreenLayout>
    );
}
