import { getClockStatus } from '@noonbell/domain/clock.js';
import { createEmptyPeriod } from '@noonbell/domain/correctionDraft.js';
import { useTranslation } from 'react-i18next';
import TimezoneNote from '../common/TimezoneNote.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import DraftPreview from './DraftPreview.js';
import { removeAt, replaceAt } from './listEdits.js';
import PeriodEditor from './PeriodEditor.js';

/** draft is the data of useCorrectionDraft. */
export default function DraftEditor({ draft, isSubmitted }) {
    const { t } = useTranslation();
    const { periods, setPeriods } = draft;
    const isClockedIn = getClockStatus(draft.recordedEvents, draft.now).state !== 'off';
    return (
        <>
            {draft.isEditOutdated && (
                <Banner
                    tone="warning"
                    icon="alert-outline"
                    message={t('history.form.dayChanged')}
                />
            )}
            {draft.pendingCorrection && (
                <Banner tone="schedule" message={t('history.form.replacesPending')} />
            )}
            {periods.map((period, index) => (
                <PeriodEditor
                    key={index}
                    period={period}
                    isSubmitted={isSubmitted}
                    onChange={value => setPeriods(replaceAt(periods, index, value))}
                    onRemove={() => setPeriods(removeAt(periods, index))}
                />
            ))}
            <Button
                variant="tonal"
                icon="plus"
                label={t('history.form.period.add')}
                onPress={() => setPeriods([...periods, createEmptyPeriod()])}
            />
            <TimezoneNote />
            <DraftPreview draft={draft} />
            {isClockedIn && <Banner tone="warning" message={t('history.form.stillClockedIn')} />}
        </>
    );
}
