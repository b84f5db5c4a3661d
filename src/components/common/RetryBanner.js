import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';

/** Sits above cached data that could not be refreshed. */
export default function RetryBanner({ errorCode, onRetry }) {
    const { t } = useTranslation();
    const isOffline = errorCode === 'network_error';
    return (
        <Banner
            tone="warning"
            icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            message={t(isOffline ? 'common.staleOffline' : 'common.staleError')}
            trailing={
                <Button variant="text" tone="warning" label={t('common.retry')} onPress={onRetry} />
            }
        />
    );
}
