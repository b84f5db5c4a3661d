import { commentDraftSchema } from '@noonbell/domain/schemas/tasks.js';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAddTaskCommentMutation } from '../../store/tasks/tasks.api.js';
import { spacing } from '../../theme/tokens.js';
import { showToast } from '../../utils/toast.js';
import DiscardGuard from '../common/DiscardGuard.js';
import FormError from '../common/FormError.js';
import FormTextField from '../common/FormTextField.js';
import IconButton from '../ui/IconButton.js';

export default function CommentComposer({ taskId }) {
    const { t } = useTranslation();
    const [addComment] = useAddTaskCommentMutation();
    const lastAttemptRef = useRef(null);

    async function sendComment({ body }) {
        // A retry of the same text keeps its id, so a lost reply cannot double the comment.
        if (lastAttemptRef.current?.body !== body) {
            lastAttemptRef.current = { id: generateUuid(), body };
        }
        await addComment({ taskId, ...lastAttemptRef.current }).unwrap();
        lastAttemptRef.current = null;
        Keyboard.dismiss();
        showToast({ title: t('tasks.comments.sent') });
    }

    const form = useSchemaForm({
        schema: commentDraftSchema,
        defaultValues: { body: '' },
        onSubmit: sendComment,
    });
    const { reset } = form;
    const { isSubmitting, isSubmitSuccessful } = form.formState;
    const isBlank = useWatch({ control: form.control, name: 'body' }).trim() === '';

    useEffect(() => {
        if (isSubmitSuccessful) {
            reset();
        }
    }, [isSubmitSuccessful, reset]);

    return (
        <>
            <FormError form={form} />
            <View style={styles.composer}>
                <FormTextField
                    form={form}
                    name="body"
                    placeholder={t('tasks.comments.placeholder')}
                    multiline
                    scrollEnabled
                    readOnly={isSubmitting}
                    style={styles.field}
                    inputStyle={styles.input}
                />
                <IconButton
                    icon="send"
                    variant="filled"
                    label={t('tasks.comments.send')}
                    isDisabled={isBlank || isSubmitting}
                    onPress={form.submit}
                />
            </View>
            <DiscardGuard form={form} />
        </>
    );
}

const styles = StyleSheet.create({
    composer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    field: { flex: 1 },
    input: { minHeight: 48, maxHeight: 120 },
});
