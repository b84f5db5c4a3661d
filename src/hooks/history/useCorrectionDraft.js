import { FORGOTTEN_CLOCK_OUT_MS, MAX_PERIOD_MS } from '@noonbell/domain/clock.js';
import {
    createDraft,
    isDraftComplete,
    listDraftEvents,
    resolveDraft,
} from '@noonbell/domain/correctionDraft.js';
import { findCorrectionViolation } from '@noonbell/domain/corrections.js';
import { useWatch } from 'react-hook-form';
import { workDaysApi } from '../../store/history/workDays.api.js';
import { useCachedQuery } from '../useCachedQuery.js';
import { useNow } from '../useNow.js';
import { useProfile } from '../useProfile.js';

/**
 * The query of the day that the correction form edits. Its data is the draft: the resolved `periods`
 * with `setPeriods`, the proposedEvents that they mean, and the code of a broken rule in `violation`.
 * Edits, held in the form's `edit` field, apply only to the version of the day that they were made on.
 */
export function useCorrectionDraft(form, { conflicts, isClockOutMissing }) {
    const { timezone } = useProfile().company;
    const now = useNow();
    const [date, edit] = useWatch({ control: form.control, name: ['date', 'edit'] });
    const query = useCachedQuery(workDaysApi.endpoints.getWorkDay, { date });
    if (!query.data) {
        return query;
    }

    const recordedEvents = query.data.events;
    const pendingCorrection = query.data.corrections.find(({ status }) => status === 'pending');
    const dayVersion = recordedEvents.map(event => event.id).join();
    const isEdited = edit?.date === date;
    const isEditOutdated = isEdited && edit.dayVersion !== dayVersion;
    const draft =
        isEdited && !isEditOutdated
            ? edit.periods
            : createDraft({ recordedEvents, pendingCorrection, conflicts }, timezone);

    const maxOpenMs = isClockOutMissing ? FORGOTTEN_CLOCK_OUT_MS : MAX_PERIOD_MS;
    const periods = resolveDraft(draft, { date, timezone, now, maxOpenMs });
    const proposedEvents = isDraftComplete(periods)
        ? listDraftEvents(periods, recordedEvents)
        : null;
    const proposal = { date, recordedEvents, proposedEvents };
    const violation = proposedEvents
        ? findCorrectionViolation(proposal, { timezone, now })
        : 'correction_incomplete';

    function setPeriods(editedPeriods) {
        form.clearErrors('root');
        form.setValue('edit', { date, dayVersion, periods: editedPeriods }, { shouldDirty: true });
    }

    return {
        ...query,
        data: {
            ...proposal,
            now,
            periods,
            setPeriods,
            violation,
            pendingCorrection,
            isEditOutdated,
        },
    };
}
