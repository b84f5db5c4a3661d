import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { syncRequested } from '../../store/actions.js';
import { selectQueuedCount } from '../../store/clock/clock.selectors.js';
import { selectClockQueue } from '../../store/clock/queue.slice.js';
import { selectIsOnline } from '../../store/device.slice.js';
import RetryBanner from '../common/RetryBanner.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';

export default function ClockSyncStatus() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const isOnline = useSelector(selectIsOnline);
    const queuedCount = useSelector(selectQueuedCount);
    const errorCode = useSelector(state => selectClockQueue(state).syncErrorCode);
    const handleRetry = () => dispatch(syncRequested());

    if (queuedCount > 0) {
        const retryButton = (
            <Button variant="text" label={t('common.retry')} onPress={handleRetry} />
        );
        return (
            <Banner
                icon="cloud-off-outline"
                message={t('clock.queued', { count: queuedCount })}
                trailing={isOnline && retryButton}
            />
        );
    }
    if (!isOnline) {
        return <Banner icon="cloud-off-outline" message={t('clock.offlineHint')} />;
    }
    return errorCode && <RetryBanner errorCode={errorCode} onRetry={handleRetry} />;
}
