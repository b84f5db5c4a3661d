import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner.js';

export default function NoApproverBanner() {
    const { t } = useTranslation();
    return (
        <Banner
            tone="warning"
            icon="account-question-outline"
            title={t('leave.noApprover')}
            message={t('leave.noApproverMessage')}
        />
    );
}
