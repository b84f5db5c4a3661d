import FormError from '../common/FormError.js';
import Button from '../ui/Button.js';

/** The main button of a useSchemaForm form, under the failure of its last submit. */
export default function SubmitButton({ form, ...buttonProps }) {
    return (
        <>
            <FormError form={form} />
            <Button
                isLoading={form.formState.isSubmitting}
                onPress={form.submit}
                {...buttonProps}
            />
        </>
    );
}
