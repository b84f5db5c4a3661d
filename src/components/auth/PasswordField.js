import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField.js';
import IconButton from '../ui/IconButton.js';

export default function PasswordField(fieldProps) {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
                <IconButton
                    variant="plain"
                    color="textSecondary"
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...fieldProps}
        />
    );
}
