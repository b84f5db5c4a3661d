import { getWeekStart } from '@noonbell/domain/dates.js';
import { formatDuration } from '@noonbell/domain/format.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkWeek } from '../../hooks/history/useWorkWeek.js';
import { useToday } from '../../hooks/useNow.js';
import StatTile from '../ui/StatTile.js';

export default function WeekTotalTile() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: week } = useWorkWeek(getWeekStart(useToday()));
    return (
        <StatTile
            value={week ? formatDuration(week.totals.workedMin) : '–'}
            label={t('history.thisWeek')}
            onPress={() => navigation.navigate('TimeHistory')}
        />
    );
}
