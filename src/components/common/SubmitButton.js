import Button from '../ui/Button.js';
import FormError from './FormError.js';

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
