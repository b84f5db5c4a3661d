import { useTranslation } from 'react-i18next';
import GroupNameForm from '../../components/chat/GroupNameForm.js';
import { chatApi } from '../../store/chat/chat.api.js';

/** Route params: {id, name}. */
export default function RenameGroupScreen({ navigation, route }) {
    const { t } = useTranslation();
    const [renameGroup] = chatApi.useRenameGroupMutation();

    async function saveName({ name }) {
        await renameGroup({ id: route.params.id, name }).unwrap();
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <GroupNameForm
            title={t('chat.group.rename')}
            submitLabel={t('common.save')}
            initialName={route.params.name}
            onSubmit={saveName}
        />
    );
}
