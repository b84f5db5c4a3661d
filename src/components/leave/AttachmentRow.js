import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../ui/ListRow.js';

/** Opens the attachment of request in the file viewer. */
export default function AttachmentRow({ request, style }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, attachmentName, attachmentContentType } = request;

    function openAttachment() {
        const [, extension] = attachmentContentType.split('/');
        navigation.navigate('FileViewer', {
            title: attachmentName,
            path: `/leave-requests/${id}/attachment`,
            fileName: `leave-${id}.${extension}`,
            contentType: attachmentContentType,
        });
    }

    return (
        <ListRow
            icon="paperclip"
            tone="neutral"
            title={attachmentName}
            subtitle={t('leave.detail.attachment')}
            onPress={openAttachment}
            style={style}
        />
    );
}
