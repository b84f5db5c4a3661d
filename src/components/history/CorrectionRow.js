import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHistoryFormat } from '../../hooks/history/useHistoryFormat.js';
import { spacing } from '../../theme/tokens.js';
import RequestStatusPill from '../common/RequestStatusPill.js';
import DateBlock from '../ui/DateBlock.js';
import ListRow from '../ui/ListRow.js';

export default function CorrectionRow({ correction }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatCorrectionStatus, formatDate, formatDateLabel } = useHistoryFormat();
    const { id, date, reason, status, isOutdated } = correction;
    return (
        <ListRow
            leading={
                <DateBlock
                    tone="schedule"
                    caption={formatDateLabel(date, 'monthShort')}
                    value={formatDate(date, 'day')}
                />
            }
            title={reason}
            subtitle={isOutdated ? t('history.outdated.short') : formatCorrectionStatus(correction)}
            subtitleColor={isOutdated ? 'danger' : 'textSecondary'}
            onPress={() => navigation.navigate('CorrectionDetail', { id })}
        >
            <View style={styles.status}>
                <RequestStatusPill status={status} />
            </View>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    status: { alignItems: 'flex-start', marginTop: spacing.xs },
});
