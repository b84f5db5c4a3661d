import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingCounts } from '../../hooks/approvals/usePendingCounts.js';
import StatTile from '../ui/StatTile.js';

/** The person's own pending leave and correction requests. */
export default function PendingRequestsTile() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { leave, corrections, all } = usePendingCounts().own;
    const hasOnlyCorrections = leave === 0 && corrections > 0;
    return (
        <StatTile
            tone="warning"
            value={all ?? '–'}
            label={t('leave.pendingRequests', { count: all ?? 0 })}
            onPress={() => navigation.navigate(hasOnlyCorrections ? 'Corrections' : 'Leave')}
        />
    );
}
