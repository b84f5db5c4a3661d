import { groupRenameSchema } from '@noonbell/domain/schemas/chat.js';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import FormFooter from '../common/FormFooter.js';
import FormTextField from '../common/FormTextField.js';
import ScreenLayout from '../common/ScreenLayout.js';

/** A screen that asks for a group's name and calls onSubmit({name}). */
export default function GroupNameForm({
    title,
    submitLabel,
    initialName = '',
    onSubmit,
    children,
}) {
    const { t } = useTranslation();
    const form = useSchemaForm({
        schema: groupRenameSchema,
        defaultValues: { name: initialName },
        onSubmit,
    });
    return (
        <ScreenLayout title={title} footer={<FormFooter form={form} submitLabel={submitLabel} />}>
            <FormTextField
                form={form}
                name="name"
                label={t('chat.group.name')}
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={form.submit}
            />
            {children}
        </ScreenLayout>
    );
}
