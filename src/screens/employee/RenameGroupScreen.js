import { useTranslation } from 'react-i18next';
import GroupNameForm from '../../components/chat/GroupNameForm.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { chatApi } from '../../store/chat/chat.api.js';

/** Route params: {id, name}. */
export default function RenameGroupScreen({ route }) {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const [renameGroup] = chatApi.useRenameGroupMutation();

    async function saveName({ name }) {
        await renameGroup({ id: route.params.id, name }).unwrap();
        closeScreen();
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
