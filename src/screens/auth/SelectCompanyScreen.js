import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import AuthLayout from '../../components/auth/AuthLayout.js';
import SignOutButton from '../../components/common/SignOutButton.js';
import ListRow from '../../components/ui/ListRow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { openCompany } from '../../store/auth/account.thunks.js';
import { radii } from '../../theme/tokens.js';
import { showErrorToast } from '../../utils/toast.js';

export default function SelectCompanyScreen() {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const dispatch = useDispatch();
    const { account, companies } = useProfile();
    const [openingCompanyId, setOpeningCompanyId] = useState(null);

    async function handleSelect(companyId) {
        setOpeningCompanyId(companyId);
        await dispatch(openCompany(companyId)).catch(showErrorToast);
        setOpeningCompanyId(null);
    }

    return (
        <AuthLayout
            title={t('auth.companies.title')}
            subtitle={t('auth.companies.subtitle', { email: account.email })}
        >
            {companies.map(company => (
                <ListRow
                    key={company.id}
                    icon="domain"
                    title={company.name}
                    disabled={openingCompanyId !== null}
                    trailing={
                        company.id === openingCompanyId && (
                            <ActivityIndicator
                                aria-label={t('common.loading')}
                                color={colors.link}
                            />
                        )
                    }
                    style={[styles.company, { borderColor: colors.inputBorder }]}
                    onPress={() => handleSelect(company.id)}
                />
            ))}
            <SignOutButton />
        </AuthLayout>
    );
}

const styles = StyleSheet.create({
    company: { borderWidth: 1, borderRadius: radii.card },
});
