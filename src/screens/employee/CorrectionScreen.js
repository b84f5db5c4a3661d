import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/common/DateTimeField.js';
import DiscardGuard from '../../components/common/DiscardGuard.js';
import FormTextField from '../../components/common/FormTextField.js';
import QueryView from '../../components/common/QueryView.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import SubmitButton from '../../components/common/SubmitButton.js';
import DraftEditor from '../../components/history/DraftEditor.js';
import Banner from '../../components/ui/Banner.js';
import { useCorrectionForm } from '../../hooks/history/useCorrectionForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';

/** Params: {date?, isClockOutMissing?, conflicts?}. Either of the last two fixes the date. */
export default function CorrectionScreen({ route: { params = {} } }) {
    const { t } = useTranslation();
    const { formatDateLabel } = useFormat();
    const today = useToday();
    const { form, draftQuery } = useCorrectionForm(params);
    const { field: dateField } = useController({ control: form.control, name: 'date' });
    const { isSubmitted } = form.formState;
    const isDateFixed = Boolean(params.conflicts || params.isClockOutMissing);

    function handleDateChange(date) {
        form.clearErrors('root');
        dateField.onChange(date);
    }

    const footer = (
        <SubmitButton form={form} label={t('history.form.send')} isDisabled={!draftQuery.data} />
    );
    return (
        <ScreenLayout
            title={t('history.form.title')}
            subtitle={isDateFixed && formatDateLabel(dateField.value, 'long')}
            footer={footer}
        >
            {isDateFixed ? (
                <Banner
                    tone="schedule"
                    message={t(
                        params.conflicts
                            ? 'history.form.conflictHint'
                            : 'history.form.missingClockOutHint',
                    )}
                />
            ) : (
                <DateTimeField
                    label={t('history.form.date')}
                    value={dateField.value}
                    maximumDate={today}
                    onChange={handleDateChange}
                />
            )}
            <QueryView query={draftQuery} skeletonRowCount={3}>
                {draft => <DraftEditor draft={draft} isSubmitted={isSubmitted} />}
            </QueryView>
            <FormTextField
                form={form}
                name="reason"
                label={t('history.form.reason')}
                placeholder={t('history.form.reasonPlaceholder')}
                multiline
            />
            <DiscardGuard form={form} />
        </ScreenLayout>
    );
}
