import {
    PASSWORD_CODE_LENGTH,
    PASSWORD_CODE_LIFETIME_MINUTES,
} from '@noonbell/domain/schemas/auth.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typography } from '../../theme/fonts.js';
import FormTextField from '../common/FormTextField.js';

/** One input for the whole code, so pasting, autofill and screen readers work as usual. */
export default function CodeField({ form, nextFieldName }) {
    const { t } = useTranslation();
    const { control, setFocus } = form;
    const digits = useWatch({ control, name: 'code' }).replace(/\D/g, '');
    const isComplete = digits.length === PASSWORD_CODE_LENGTH;

    // The iOS number pad has no key for moving to the next field.
    useEffect(() => {
        if (isComplete) {
            setFocus(nextFieldName);
        }
    }, [isComplete, nextFieldName, setFocus]);

    return (
        <FormTextField
            form={form}
            name="code"
            label={t('auth.reset.code', { length: PASSWORD_CODE_LENGTH })}
            hint={t('auth.reset.codeHint', { minutes: PASSWORD_CODE_LIFETIME_MINUTES })}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            inputStyle={styles.input}
        />
    );
}

const { fontFamily, fontSize } = typography.headline;

const styles = StyleSheet.create({
    input: { fontFamily, fontSize, fontVariant: ['tabular-nums'], letterSpacing: 8 },
});
