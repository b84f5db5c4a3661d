import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../utils/toast.js';

function describeOutcome(t, { savedCount, skippedCount, unchangedCount }) {
    const message = skippedCount > 0 && t('calendar.outcome.skipped', { count: skippedCount });
    if (savedCount > 0) {
        return { title: t('calendar.outcome.saved', { count: savedCount }), message };
    }
    const reasonKey =
        unchangedCount > 0 ? 'calendar.outcome.unchanged' : 'calendar.outcome.emptyWeek';
    return {
        title: t('calendar.outcome.none'),
        message: message || t(reasonKey),
        tone: 'neutral',
        icon: 'information-outline',
    };
}

/**
 * saveShifts(mutate, input) sends a shift mutation and shows its outcome. When the server reports a
 * clash, `clashPrompt` holds the props of a ClashDialog until the person chooses; cancelling rejects
 * with the shift_clash error.
 */
export function useShiftSaving() {
    const { t } = useTranslation();
    const [clashPrompt, setClashPrompt] = useState(null);

    async function requestClashPolicy(report) {
        const policy = await new Promise(onChoose => setClashPrompt({ report, onChoose }));
        setClashPrompt(null);
        return policy;
    }

    async function sendMutation(mutate, input) {
        try {
            return await mutate(input).unwrap();
        } catch (error) {
            const onClash = error.code === 'shift_clash' && (await requestClashPolicy(error.body));
            if (!onClash) {
                throw error;
            }
            return mutate({ ...input, onClash }).unwrap();
        }
    }

    async function saveShifts(mutate, input) {
        showToast(describeOutcome(t, await sendMutation(mutate, input)));
    }

    return { saveShifts, clashPrompt };
}
