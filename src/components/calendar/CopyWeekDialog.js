import { addDays } from '@noonbell/domain/dates.js';
import { getWeekRange } from '@noonbell/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { useShiftSaving } from '../../hooks/calendar/useShiftSaving.js';
import { useFormat } from '../../hooks/useFormat.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import { showErrorToast } from '../../utils/toast.js';
import ChoiceDialog from '../ui/ChoiceDialog.js';
import ClashDialog from './ClashDialog.js';

/** Copies the shifts of the previous week into the week of date, after a confirmation. */
export default function CopyWeekDialog({ teamId, date, onClose }) {
    const { t } = useTranslation();
    const { formatDateRange } = useFormat();
    const [copyPreviousWeek, { isLoading }] = calendarApi.useCopyPreviousWeekMutation();
    const { saveShifts, clashPrompt } = useShiftSaving();

    function formatWeek(weekDate) {
        const { startDate, endDate } = getWeekRange(weekDate);
        return formatDateRange(startDate, endDate);
    }

    async function handleConfirm() {
        try {
            await saveShifts(copyPreviousWeek, { teamId: teamId ?? undefined, date });
        } catch (error) {
            if (error.code !== 'shift_clash') {
                showErrorToast(error);
            }
        }
        onClose();
    }

    if (clashPrompt) {
        return <ClashDialog {...clashPrompt} />;
    }
    const weeks = { source: formatWeek(addDays(date, -7)), target: formatWeek(date) };
    return (
        <ChoiceDialog
            icon="content-copy"
            title={t('calendar.copy.title')}
            message={t(teamId ? 'calendar.copy.teamMessage' : 'calendar.copy.ownMessage', weeks)}
            actions={[
                { label: t('calendar.copy.confirm'), isLoading, onPress: handleConfirm },
                {
                    label: t('common.cancel'),
                    variant: 'tonal',
                    tone: 'neutral',
                    isDisabled: isLoading,
                    onPress: onClose,
                },
            ]}
            onDismiss={isLoading ? undefined : onClose}
        />
    );
}
