import { useState } from 'react';
import { showErrorToast, showToast } from '../../utils/toast.js';
import Button from '../ui/Button.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

/**
 * Calls cancelRequest after a confirmation, and shows its result in a toast. cancelRequest resolves
 * to an RTK Query mutation result. dialogProps go to the ConfirmDialog.
 */
export default function CancelRequestButton({
    label,
    successTitle,
    cancelRequest,
    ...dialogProps
}) {
    const [isConfirming, setIsConfirming] = useState(false);

    async function handleConfirm() {
        const { error } = await cancelRequest();
        setIsConfirming(false);
        if (error) {
            showErrorToast(error);
        } else {
            showToast({ title: successTitle });
        }
    }

    return (
        <>
            <Button
                label={label}
                variant="tonal"
                tone="danger"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmDialog
                    onConfirm={handleConfirm}
                    onCancel={() => setIsConfirming(false)}
                    {...dialogProps}
                />
            )}
        </>
    );
}
