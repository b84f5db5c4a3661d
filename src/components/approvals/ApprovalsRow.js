import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingCounts } from '../../hooks/approvals/usePendingCounts.js';
import CountBadge from '../ui/CountBadge.js';
import ListRow from '../ui/ListRow.js';

export default function ApprovalsRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = usePendingCounts().awaitingDecision.all;
    return (
        <ListRow
            icon="check-decagram-outline"
            tone="leave"
            title={t('approvals.title')}
            subtitle={t('approvals.subtitle')}
            trailing={count > 0 && <CountBadge count={count} />}
            onPress={() => navigation.navigate('Approvals')}
        />
    );
}
