import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import AppText from '../ui/AppText.js';
import ListGroup from '../ui/ListGroup.js';
import DetailRow from './DetailRow.js';

export default function JobDetails() {
    const { t } = useTranslation();
    const { formatDate, formatNumber } = useFormat();
    const { employee } = useProfile();
    const hours = formatNumber(employee.contractHoursWeek);
    return (
        <>
            <ListGroup>
                <DetailRow label={t('profile.job.jobTitle')} value={employee.jobTitle} />
                <DetailRow label={t('profile.job.department')} value={employee.department} />
                <DetailRow label={t('profile.job.team')} value={employee.teamName} />
                <DetailRow label={t('profile.job.manager')} value={employee.managerName} />
                <DetailRow
                    label={t('profile.job.contractHours')}
                    value={t('profile.job.hoursPerWeek', { hours })}
                />
                <DetailRow
                    label={t('profile.job.startDate')}
                    value={formatDate(employee.startDate, 'full')}
                />
            </ListGroup>
            <AppText variant="caption" color="textSecondary" isCentered>
                {t('profile.job.correctionHint')}
            </AppText>
        </>
    );
}
