import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { describeError, describeIssue } from '../i18n/describeError.js';
import { showErrorToast } from '../utils/toast.js';

/**
 * A react-hook-form form that is validated by the schema that the server uses. It adds `submit`,
 * which calls onSubmit(values), and `submitError`, the translated failure of that call.
 * fieldsByErrorCode names the field beside which a refusal is shown instead.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, fieldsByErrorCode = {} }) {
    const form = useForm({
        defaultValues,
        resolver: zodResolver(schema, { error: describeIssue }),
    });
    const isMounted = useRef(true);
    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);

    const submit = form.handleSubmit(async values => {
        try {
            await onSubmit(values);
        } catch (error) {
            // The person may have left during a slow save, and must still learn that it failed.
            if (!isMounted.current) {
                showErrorToast(error);
            }
            form.setError(fieldsByErrorCode[error.code] ?? 'root', {
                message: describeError(error),
            });
        }
    });
    return { ...form, submit, submitError: form.formState.errors.root?.message };
}
