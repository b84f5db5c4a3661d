import { useTranslation } from 'react-i18next';
import FilterChips from '../ui/FilterChips.js';
import SplitRow from '../ui/SplitRow.js';
import StatTile from '../ui/StatTile.js';
import { ATTENDANCE_STATUSES, filterRows } from './attendanceStatuses.js';

// Tiles wrap in pairs, so a narrow screen shows two rows of two.
const TILE_PAIRS = [
    ['working', 'on_break'],
    ['late', 'absent'],
];

/** The count tiles and the filter chips above the attendance list. */
export default function AttendanceSummary({ rows, filter, onFilterChange }) {
    const { t } = useTranslation();
    const statusOptions = Object.entries(ATTENDANCE_STATUSES).map(
        ([value, { labelKey, tone }]) => ({
            value,
            tone,
            label: t(labelKey),
            count: filterRows(rows, value).length,
        }),
    );
    const chipOptions = [
        { value: 'all', label: t('attendance.all'), count: rows.length },
        ...statusOptions.filter(option => option.count > 0 || option.value === filter),
    ];

    function renderTile(status) {
        const { count, label, tone } = statusOptions.find(option => option.value === status);
        return (
            <StatTile
                key={status}
                value={count}
                label={label}
                tone={tone}
                onPress={() => onFilterChange(status)}
            />
        );
    }

    return (
        <>
            <SplitRow minItemWidth={158}>
                {TILE_PAIRS.map(statuses => (
                    <SplitRow key={statuses[0]} minItemWidth={0}>
                        {statuses.map(renderTile)}
                    </SplitRow>
                ))}
            </SplitRow>
            <FilterChips
                label={t('attendance.filter')}
                options={chipOptions}
                value={filter}
                onChange={onFilterChange}
            />
        </>
    );
}
