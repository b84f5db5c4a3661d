import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeError } from '../../i18n/describeError.js';
import { selectIsRedeemingSso, selectSsoError } from '../../store/auth/sso.slice.js';
import Banner from '../ui/Banner.js';

/** Shows the progress or the failure of the return from the provider. */
export default function SsoStatusBanner() {
    const { t } = useTranslation();
    const isRedeeming = useSelector(selectIsRedeemingSso);
    const error = useSelector(selectSsoError);
    if (isRedeeming) {
        return (
            <Banner tone="brand" icon="shield-check-outline" message={t('auth.sso.redeeming')} />
        );
    }
    return (
        error && <Banner tone="danger" icon="alert-circle-outline" message={describeError(error)} />
    );
}
