import { getAvailability } from '@noonbell/domain/schedule.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useFormat } from '../../hooks/useFormat.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import CardList from '../common/CardList.js';
import PeopleSearchField from '../common/PeopleSearchField.js';
import Avatar from '../ui/Avatar.js';
import BottomSheet from '../ui/BottomSheet.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import ListRow from '../ui/ListRow.js';
import StatusPill from '../ui/StatusPill.js';
import { AVAILABILITY_TONES } from './calendarAppearance.js';
import { renderMemberSheet } from './renderMemberSheet.js';

/** The availability row as a searchable list. queryArgs are those of the row. */
export default function TeamAvailabilitySheet({ queryArgs, day, onClose }) {
    const { t } = useTranslation();
    const { formatDateLabel } = useFormat();
    const [searchText, setSearchText] = useState('');
    const [selectedMember, setSelectedMember] = useState(null);
    // An omitted search shares the row's cache entry.
    const search = useDebouncedValue(searchText.trim()) || undefined;
    const query = useCachedPages(calendarApi.endpoints.listCalendarMembers, {
        ...queryArgs,
        search,
    });

    function renderMember(member) {
        const availability = getAvailability(member, day);
        const tone = AVAILABILITY_TONES[availability];
        return (
            <ListRow
                title={member.fullName}
                leading={<Avatar name={member.fullName} tone={tone} />}
                trailing={
                    <StatusPill label={t(`calendar.availability.${availability}`)} tone={tone} />
                }
                onPress={() => setSelectedMember(member)}
            />
        );
    }

    if (selectedMember) {
        return renderMemberSheet({
            member: selectedMember,
            date: day.date,
            onClose: () => setSelectedMember(null),
            onNavigate: onClose,
        });
    }
    return (
        <BottomSheet isFullHeight title={formatDateLabel(day.date, 'long')} onClose={onClose}>
            <PeopleSearchField value={searchText} onChangeText={setSearchText} />
            <CardList
                query={query}
                renderItem={renderMember}
                empty={
                    <EmptyMessage
                        icon="account-search-outline"
                        title={t('common.people.emptyTitle')}
                    />
                }
            />
        </BottomSheet>
    );
}
