import { useController } from 'react-hook-form';
import DateTimeField from '../common/DateTimeField.js';

/** A DateTimeField bound to the field `name` of a form. onChange(value, previousValue) follows a pick. */
export default function FormDateTimeField({ form, name, onChange, ...fieldProps }) {
    const { field, fieldState, formState } = useController({ control: form.control, name });
    const { isSubmitted } = formState;

    function handleChange(value) {
        field.onChange(value);
        onChange?.(value, field.value);
        if (isSubmitted) {
            // A rule that compares two fields reports its error on only one of them.
            form.trigger();
        }
    }

    return (
        <DateTimeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={handleChange}
            {...fieldProps}
        />
    );
}
