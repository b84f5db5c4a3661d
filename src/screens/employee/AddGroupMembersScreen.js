import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PeopleSelection from '../../components/chat/PeopleSelection.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import Button from '../../components/ui/Button.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { chatApi } from '../../store/chat/chat.api.js';
import { showErrorToast } from '../../utils/toast.js';

/** Route params: {id, memberIds}, the group and its current members. */
export default function AddGroupMembersScreen({ route }) {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const [people, setPeople] = useState([]);
    const [addGroupMembers, { isLoading }] = chatApi.useAddGroupMembersMutation();

    async function addPeople() {
        const memberIds = people.map(person => person.id);
        const { error } = await addGroupMembers({ id: route.params.id, memberIds });
        if (error) {
            showErrorToast(error);
        } else {
            closeScreen();
        }
    }

    const label = t('chat.group.addCount', { count: people.length });
    return (
        <ScreenLayout
            title={t('chat.group.add')}
            isScrollable={false}
            footer={
                people.length > 0 && (
                    <Button label={label} isLoading={isLoading} onPress={addPeople} />
                )
            }
        >
            <PeopleSelection
                hint={t('chat.group.addHint')}
                selectedPeople={people}
                hiddenIds={route.params.memberIds}
                onChange={setPeople}
            />
        </ScreenLayout>
    );
}
