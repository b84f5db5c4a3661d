import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { sendAndCountUnsent } from '../../store/clock/clock.thunks.js';
import { signOut } from '../../store/session/session.thunks.js';
import Button from '../ui/Button.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

/** Tries to send pending clock actions first, and warns about those that remain. */
export default function SignOutButton() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const [isSending, setIsSending] = useState(false);
    const [unsentCount, setUnsentCount] = useState(0);

    async function handlePress() {
        setIsSending(true);
        const count = await dispatch(sendAndCountUnsent());
        setIsSending(false);
        setUnsentCount(count);
        if (count === 0) {
            dispatch(signOut());
        }
    }

    return (
        <>
            <Button
                variant="tonal"
                tone="danger"
                icon="logout"
                label={t('common.signOut.action')}
                isLoading={isSending}
                onPress={handlePress}
            />
            {unsentCount > 0 && (
                <ConfirmDialog
                    icon="cloud-off-outline"
                    tone="warning"
                    title={t('common.signOut.unsentTitle', { count: unsentCount })}
                    message={t('common.signOut.unsentMessage')}
                    confirmLabel={t('common.signOut.confirm')}
                    onConfirm={() => dispatch(signOut())}
                    onCancel={() => setUnsentCount(0)}
                />
            )}
        </>
    );
}
