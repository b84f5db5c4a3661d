import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import Skeleton from '../ui/Skeleton.js';
import RetryBanner from './RetryBanner.js';

const FAILURES_BY_CODE = {
    network_error: { icon: 'cloud-off-outline', titleKey: 'common.offlineTitle', canRetry: true },
    not_found: { icon: 'file-hidden', titleKey: 'common.goneTitle', canRetry: false },
};
const DEFAULT_FAILURE = {
    icon: 'alert-circle-outline',
    titleKey: 'common.loadErrorTitle',
    canRetry: true,
};

/**
 * Renders the states of a useCachedQuery result: a skeleton, a failure with Retry, or
 * children(data), under a retry banner when the data could not be refreshed.
 */
export default function QueryView({ query, skeletonRowCount, children }) {
    const { t } = useTranslation();
    const { data, error, isRetrying, refetch } = query;
    if (data !== undefined) {
        return (
            <>
                {error && <RetryBanner errorCode={error.code} onRetry={refetch} />}
                {children?.(data)}
            </>
        );
    }
    if (!error || isRetrying) {
        return <Skeleton rowCount={skeletonRowCount} />;
    }
    const { icon, titleKey, canRetry } = FAILURES_BY_CODE[error.code] ?? DEFAULT_FAILURE;
    return (
        <EmptyMessage
            icon={icon}
            tone="warning"
            title={t(titleKey)}
            message={describeError(error)}
            action={canRetry && { label: t('common.retry'), icon: 'refresh', onPress: refetch }}
        />
    );
}
