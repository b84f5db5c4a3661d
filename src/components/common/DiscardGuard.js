import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ui/ConfirmDialog.js';

/** Asks before leaving a screen whose form has unsaved changes. Its submit handler may leave freely. */
export default function DiscardGuard({ form }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);
    const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });

    usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
        setBlockedAction(data.action),
    );

    return (
        blockedAction && (
            <ConfirmDialog
                title={t('common.discard.title')}
                message={t('common.discard.message')}
                confirmLabel={t('common.discard.confirm')}
                cancelLabel={t('common.discard.cancel')}
                onConfirm={() => navigation.dispatch(blockedAction)}
                onCancel={() => setBlockedAction(null)}
            />
        )
    );
}
