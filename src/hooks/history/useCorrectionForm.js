import { correctionInputSchema } from '@noonbell/domain/schemas/corrections.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { resolveConflicts } from '../../store/clock/clock.thunks.js';
import { correctionsApi } from '../../store/history/corrections.api.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import { useCloseScreen } from '../useCloseScreen.js';
import { useToday } from '../useNow.js';
import { useSchemaForm } from '../useSchemaForm.js';
import { useCorrectionDraft } from './useCorrectionDraft.js';
import { useHistoryFormat } from './useHistoryFormat.js';

const formSchema = correctionInputSchema.pick({ date: true, reason: true });

/**
 * Returns getRequestId(body). A retry keeps its id, so it doubles nothing. A body edited after a lost
 * reply gets a new id, so it replaces the first request instead of being taken for its retry.
 */
function useRequestId() {
    const lastRequest = useRef(null);
    return body => {
        const json = JSON.stringify(body);
        if (lastRequest.current?.json !== json) {
            lastRequest.current = { json, id: generateUuid() };
        }
        return lastRequest.current.id;
    };
}

function getDefaultReason(t, { conflicts, isClockOutMissing }) {
    if (conflicts) {
        return t('history.form.conflictReason');
    }
    return isClockOutMissing ? t('history.form.missingClockOutReason') : '';
}

/** params are those of the Correction route. Returns {form, draftQuery}. */
export function useCorrectionForm(params) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const closeScreen = useCloseScreen();
    const today = useToday();
    const getRequestId = useRequestId();
    const { formatCorrectionStatus } = useHistoryFormat();
    const [createCorrection] = correctionsApi.useCreateCorrectionMutation();
    const defaultReason = getDefaultReason(t, params);
    const form = useSchemaForm({
        schema: formSchema,
        defaultValues: { date: params.date ?? today, reason: defaultReason, edit: null },
        onSubmit: sendCorrection,
    });
    const draftQuery = useCorrectionDraft(form, params);

    const initialReason = draftQuery.data?.pendingCorrection?.reason ?? defaultReason;
    const { getFieldState, getValues, resetField } = form;
    useEffect(() => {
        if (!getFieldState('reason').isDirty && getValues('reason') !== initialReason) {
            resetField('reason', { defaultValue: initialReason });
        }
    }, [initialReason, getFieldState, getValues, resetField]);

    async function sendCorrection({ date, reason }) {
        const { recordedEvents, proposedEvents, violation } = draftQuery.data;
        if (violation) {
            form.setError('root', { message: t(`errors.${violation}`) });
            return;
        }
        const recordedEventIds = recordedEvents.map(event => event.id);
        const body = { date, reason, recordedEventIds, proposedEvents };
        const correction = await createCorrection({ id: getRequestId(body), ...body }).unwrap();
        showToast({ title: t('history.toast.sent'), message: formatCorrectionStatus(correction) });
        if (params.conflicts) {
            const conflictIds = params.conflicts.map(conflict => conflict.id);
            await dispatch(resolveConflicts(conflictIds)).catch(showErrorToast);
        }
        closeScreen();
    }

    return { form, draftQuery };
}
