import { MAX_FILE_BYTES } from '@noonbell/domain/limits.js';
import { defineRule } from '@noonbell/domain/schemas/common.js';
import { newLeaveRequestSchema } from '@noonbell/domain/schemas/leave.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { sendLeaveRequest } from '../../store/leave/leave.api.js';
import { showToast } from '../../utils/toast.js';
import { useCloseScreen } from '../useCloseScreen.js';
import { useSchemaForm } from '../useSchemaForm.js';

const EMPTY_VALUES = {
    startDate: '',
    endDate: '',
    startHalf: false,
    endHalf: false,
    note: '',
    attachment: null,
};

const attachmentSchema = z.looseObject({}).refine(
    file => (file.size ?? 0) <= MAX_FILE_BYTES,
    defineRule({
        code: 'file_too_large',
        values: { maxMegabytes: MAX_FILE_BYTES / 1024 ** 2 },
    }),
);

function createFormSchema(leaveTypes) {
    const requiresAttachment = id =>
        leaveTypes.some(type => type.id === id && type.requiresAttachment);
    return newLeaveRequestSchema
        .safeExtend({ attachment: attachmentSchema.nullable() })
        .refine(
            ({ attachment, leaveTypeId }) =>
                attachment !== null || !requiresAttachment(leaveTypeId),
            defineRule({ code: 'leave_attachment_required', path: ['attachment'] }),
        );
}

/** Returns the form of a new request, which closes its screen once the request is sent. */
export function useLeaveRequestForm(leaveTypes) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const closeScreen = useCloseScreen();
    const [id] = useState(() => generateUuid());
    const schema = useMemo(() => createFormSchema(leaveTypes), [leaveTypes]);

    async function sendRequest(values) {
        const { approverName } = await dispatch(sendLeaveRequest(values));
        showToast({
            title: t('leave.form.sent'),
            message: t(approverName ? 'leave.waitingFor' : 'leave.noApprover', {
                name: approverName,
            }),
        });
        closeScreen();
    }

    return useSchemaForm({
        schema,
        defaultValues: { ...EMPTY_VALUES, id, leaveTypeId: leaveTypes[0].id },
        onSubmit: sendRequest,
    });
}
