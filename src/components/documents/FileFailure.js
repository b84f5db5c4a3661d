import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../i18n/describeError.js';
import EmptyMessage from '../ui/EmptyMessage.js';

const FAILURES_BY_CODE = {
    not_found: { icon: 'file-hidden', titleKey: 'common.goneTitle' },
    file_unreadable: { icon: 'file-alert-outline', titleKey: 'documents.openFailed' },
};
const DOWNLOAD_FAILURE = { icon: 'cloud-alert-outline', titleKey: 'documents.downloadFailed' };

export default function FileFailure({ error, onRetry }) {
    const { t } = useTranslation();
    const { icon, titleKey } = FAILURES_BY_CODE[error.code] ?? DOWNLOAD_FAILURE;
    const retryAction = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
    return (
        <View role="alert" style={styles.container}>
            <EmptyMessage
                icon={icon}
                tone="warning"
                title={t(titleKey)}
                message={describeError(error)}
                action={error.code === 'not_found' ? undefined : retryAction}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'center' },
});
