import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
    selectDownloadProgress,
    selectIsFileStored,
} from '../../store/documents/downloads.slice.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import IconTile from '../ui/IconTile.js';
import ProgressBar from '../ui/ProgressBar.js';

export default function DownloadProgress({ fileName }) {
    const { t } = useTranslation();
    const isStored = useSelector(state => selectIsFileStored(state, fileName));
    const percent = useSelector(state => Math.round(selectDownloadProgress(state, fileName) * 100));
    if (isStored) {
        return null;
    }
    const label = t('documents.downloading', { percent });
    return (
        <View accessible role="progressbar" aria-label={label} style={styles.container}>
            <IconTile icon="tray-arrow-down" size={64} />
            <AppText variant="section" isTabular>
                {label}
            </AppText>
            <View style={styles.bar}>
                <ProgressBar segments={[{ value: percent, tone: 'brand' }]} total={100} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
    bar: { width: 200 },
});
