import { useController } from 'react-hook-form';
import TextField from '../ui/TextField.js';

/** A TextField bound to the field `name` of a useSchemaForm form. */
export default function FormTextField({ form, name, ...fieldProps }) {
    const { field, fieldState } = useController({ control: form.control, name });
    return (
        <TextField
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
