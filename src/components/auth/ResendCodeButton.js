import { SECOND_MS } from '@noonbell/domain/dates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useNow, useServerClock } from '../../hooks/useNow.js';
import { requestPasswordCode } from '../../store/auth/account.thunks.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import Button from '../ui/Button.js';

// A new code replaces the previous one, whose mail may still be in transit.
const RESEND_DELAY_MS = 30 * SECOND_MS;

export default function ResendCodeButton({ email, isCodeJustSent }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const getNowMs = useServerClock();
    const [sentAtMs, setSentAtMs] = useState(() => (isCodeJustSent ? getNowMs() : 0));
    const [isSending, setIsSending] = useState(false);
    const seconds = Math.ceil((sentAtMs + RESEND_DELAY_MS - useNow(SECOND_MS)) / SECOND_MS);

    async function resendCode() {
        setIsSending(true);
        try {
            await dispatch(requestPasswordCode(email));
            setSentAtMs(getNowMs());
            showToast({ title: t('auth.reset.resent'), icon: 'email-outline' });
        } catch (error) {
            showErrorToast(error);
        }
        setIsSending(false);
    }

    return (
        <Button
            variant="text"
            label={seconds > 0 ? t('auth.reset.resendIn', { seconds }) : t('auth.reset.resend')}
            tone={seconds > 0 ? 'neutral' : 'brand'}
            isLocked={seconds > 0}
            isLoading={isSending}
            onPress={resendCode}
        />
    );
}
