import { decisionSchema } from '@noonbell/domain/schemas/decision.js';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { spacing } from '../../theme/tokens.js';
import DiscardGuard from '../common/DiscardGuard.js';
import FormError from '../common/FormError.js';
import FormTextField from '../common/FormTextField.js';
import Button from '../ui/Button.js';
import SplitRow from '../ui/SplitRow.js';
import { DecisionLockContext } from './DecisionLockContext.js';

/**
 * Reject and Approve, with an optional reason that is sent only with a rejection.
 * onDecide({status, reason}) returns a promise, whose failure is shown here.
 */
export default function DecisionControls({ onDecide }) {
    const { t } = useTranslation();
    const isListLocked = useContext(DecisionLockContext);
    const form = useSchemaForm({
        schema: decisionSchema,
        defaultValues: { status: 'approved', reason: '' },
        onSubmit: ({ status, reason }) =>
            onDecide({ status, reason: status === 'rejected' ? reason : '' }),
    });
    const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

    function getButtonProps(status) {
        return {
            isLoading: isSubmitting && form.getValues('status') === status,
            isLocked: isListLocked || isSubmitting,
            isDisabled: isSubmitSuccessful,
            onPress() {
                form.setValue('status', status);
                form.submit();
            },
        };
    }

    return (
        <View style={styles.controls}>
            <FormTextField
                form={form}
                name="reason"
                placeholder={t('approvals.reasonPlaceholder')}
                enterKeyHint="done"
            />
            <FormError form={form} />
            <SplitRow>
                <Button
                    label={t('approvals.reject')}
                    icon="close"
                    variant="tonal"
                    tone="danger"
                    {...getButtonProps('rejected')}
                />
                <Button
                    label={t('approvals.approve')}
                    icon="check"
                    {...getButtonProps('approved')}
                />
            </SplitRow>
            {isDirty && <DiscardGuard form={form} />}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: spacing.md },
});
