import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext.js';
import PickerField from '../ui/PickerField.js';

export default function AttachmentField({ form, isRequired }) {
    const { t } = useTranslation();
    const { filePicker } = useServices();
    const { field, fieldState } = useController({ control: form.control, name: 'attachment' });

    async function pickAttachment() {
        try {
            const attachment = await filePicker.pickAttachment();
            if (attachment) {
                form.setValue('attachment', attachment, {
                    shouldDirty: true,
                    shouldValidate: true,
                });
            }
        } catch {
            form.setError('attachment', { message: t('leave.form.attachmentUnreadable') });
        }
    }

    return (
        <PickerField
            label={t(
                isRequired ? 'leave.form.attachmentRequired' : 'leave.form.attachmentOptional',
            )}
            placeholder={t('leave.form.attachmentPlaceholder')}
            icon="paperclip"
            valueText={field.value?.name}
            error={fieldState.error?.message}
            onPress={pickAttachment}
            onClear={() =>
                form.setValue('attachment', null, { shouldDirty: true, shouldValidate: true })
            }
        />
    );
}
