import DiscardGuard from './DiscardGuard.js';
import SubmitButton from './SubmitButton.js';

/** The submit error, the submit button and the discard guard of a useSchemaForm form. */
export default function FormFooter({ form, submitLabel }) {
    return (
        <>
            <SubmitButton form={form} label={submitLabel} />
            <DiscardGuard form={form} />
        </>
    );
}
