import DiscardGuard from '../common/DiscardGuard.js';
import FormError from '../common/FormError.js';
import Button from '../ui/Button.js';

/** The submit error, the submit button and the discard guard of a useSchemaForm form. */
export default function FormFooter({ form, submitLabel }) {
    return (
        <>
            <FormError form={form} />
            <Button
                label={submitLabel}
                isLoading={form.formState.isSubmitting}
                onPress={form.submit}
            />
            <DiscardGuard form={form} />
        </>
    );
}
