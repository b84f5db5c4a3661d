import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

export default function AccountRows() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { email, signInMethod } = useProfile().account;
    return (
        <ListGroup>
            <ListRow
                icon="email-outline"
                tone="neutral"
                title={t(`profile.settings.signedInWith.${signInMethod}`)}
                subtitle={email}
            />
            {signInMethod !== 'sso' && (
                <ListRow
                    icon="lock-outline"
                    title={t('profile.settings.changePassword')}
                    onPress={() => navigation.navigate('ChangePassword')}
                />
            )}
        </ListGroup>
    );
}
