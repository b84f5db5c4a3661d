import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLeaveEvaluation } from '../../hooks/leave/useLeaveEvaluation.js';
import { useLeaveRequestForm } from '../../hooks/leave/useLeaveRequestForm.js';
import { spacing } from '../../theme/tokens.js';
import DiscardGuard from '../common/DiscardGuard.js';
import FormError from '../common/FormError.js';
import FormTextField from '../common/FormTextField.js';
import ScreenLayout from '../common/ScreenLayout.js';
import Button from '../ui/Button.js';
import ChipGroup from '../ui/ChipGroup.js';
import AttachmentField from './AttachmentField.js';
import HalfDayFields from './HalfDayFields.js';
import PeriodFields from './PeriodFields.js';
import RequestPreview from './RequestPreview.js';

// The note is not watched, so typing does not render the month grid again.
const WATCHED_FIELDS = ['id', 'leaveTypeId', 'startDate', 'endDate', 'startHalf', 'endHalf'];

export default function LeaveRequestForm({ leaveTypes, balances }) {
    const { t } = useTranslation();
    const form = useLeaveRequestForm(leaveTypes);
    const [id, leaveTypeId, startDate, endDate, startHalf, endHalf] = useWatch({
        control: form.control,
        name: WATCHED_FIELDS,
    });
    const period = { startDate, endDate, startHalf, endHalf };
    const leaveType = leaveTypes.find(type => type.id === leaveTypeId) ?? leaveTypes[0];
    const evaluation = useLeaveEvaluation({ id, ...period }, { leaveType, balances });

    function handleTypeChange(selectedId) {
        form.setValue('leaveTypeId', selectedId);
        form.clearErrors();
    }

    const footer = (
        <>
            <FormError form={form} />
            <RequestPreview
                leaveType={leaveType}
                balances={balances}
                hasDates={startDate !== ''}
                evaluation={evaluation}
            />
            <Button
                label={t('leave.form.send')}
                isLoading={form.formState.isSubmitting}
                isDisabled={Boolean(evaluation.errorMessage)}
                onPress={form.submit}
            />
        </>
    );
    return (
        <ScreenLayout title={t('leave.newRequest')} footer={footer} contentStyle={styles.content}>
            <ChipGroup
                label={t('leave.form.type')}
                options={leaveTypes.map(type => ({ value: type.id, label: type.name }))}
                value={leaveTypeId}
                onChange={handleTypeChange}
            />
            {leaveType.requiresAttachment && <AttachmentField form={form} isRequired />}
            <PeriodFields form={form} period={period} evaluation={evaluation} />
            <HalfDayFields form={form} period={period} />
            <FormTextField
                form={form}
                name="note"
                label={t('leave.form.note')}
                enterKeyHint="done"
            />
            {!leaveType.requiresAttachment && <AttachmentField form={form} />}
            <DiscardGuard form={form} />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm, paddingTop: spacing.sm },
});
