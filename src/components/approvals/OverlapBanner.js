import { useTranslation } from 'react-i18next';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat.js';
import Banner from '../ui/Banner.js';

/** Names the colleagues who are away during a request. Renders nothing when there are none. */
export default function OverlapBanner({ overlap: { absences, colleagueCount } }) {
    const { t } = useTranslation();
    const { formatPeriod } = useLeaveFormat();
    if (colleagueCount === 0) {
        return null;
    }
    const lines = absences.map(absence =>
        t(`approvals.overlap.${absence.status}`, {
            name: absence.fullName,
            period: formatPeriod(absence),
        }),
    );
    if (colleagueCount > absences.length) {
        lines.push(t('approvals.overlap.more', { count: colleagueCount - absences.length }));
    }
    return <Banner tone="warning" icon="alert-outline" message={lines.join('\n')} />;
}
