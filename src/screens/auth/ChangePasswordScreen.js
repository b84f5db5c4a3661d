import { passwordChangeSchema } from '@noonbell/domain/schemas/auth.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import EmailField from '../../components/auth/EmailField.js';
import NewPasswordField from '../../components/auth/NewPasswordField.js';
import PasswordField from '../../components/auth/PasswordField.js';
import DiscardGuard from '../../components/common/DiscardGuard.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import SubmitButton from '../../components/common/SubmitButton.js';
import Banner from '../../components/ui/Banner.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { changePassword } from '../../store/auth/account.thunks.js';
import { showToast } from '../../utils/toast.js';

export default function ChangePasswordScreen() {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { email } = useProfile().account;
    const form = useSchemaForm({
        schema: passwordChangeSchema,
        defaultValues: { email, currentPassword: '', newPassword: '' },
        fieldsByErrorCode: { wrong_password: 'currentPassword', common_password: 'newPassword' },
        async onSubmit(values) {
            await dispatch(changePassword(values));
            showToast({ title: t('auth.change.done') });
            closeScreen();
        },
    });

    return (
        <ScreenLayout
            title={t('auth.change.title')}
            footer={<SubmitButton form={form} label={t('auth.change.submit')} />}
        >
            <EmailField form={form} readOnly />
            <PasswordField
                form={form}
                name="currentPassword"
                label={t('auth.change.currentPassword')}
                autoComplete="current-password"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <NewPasswordField form={form} />
            <Banner tone="brand" icon="devices" message={t('auth.change.note')} />
            <DiscardGuard form={form} />
        </ScreenLayout>
    );
}
