import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { peopleApi } from '../../store/people/people.api.js';
import Avatar from '../ui/Avatar.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';
import CardList from './CardList.js';
import PeopleSearchField from './PeopleSearchField.js';

const MIN_VISIBLE_COUNT = 20;

/** A searchable list of colleagues to select from. filter is {scope?, teamId?} of GET /people. */
export default function PeopleList({ filter, selectedIds, hiddenIds = [], onToggle }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const search = useDebouncedValue(searchText.trim());
    const query = useCachedPages(peopleApi.endpoints.listPeople, { ...filter, search });
    const people = query.data?.filter(person => !hiddenIds.includes(person.id));

    // Hidden people can fill whole pages, which leaves nothing to scroll to the next page with.
    const needsNextPage = query.hasMore && !query.error && people?.length < MIN_VISIBLE_COUNT;
    useEffect(() => {
        if (needsNextPage) {
            query.loadMore();
        }
    });

    function renderPerson(person) {
        const isSelected = selectedIds.includes(person.id);
        return (
            <ListRow
                role="checkbox"
                aria-checked={isSelected}
                title={person.fullName}
                subtitle={person.jobTitle}
                leading={<Avatar name={person.fullName} />}
                trailing={
                    <Icon
                        name={isSelected ? 'check-circle' : 'circle-outline'}
                        color={isSelected ? 'link' : 'textSecondary'}
                        size={24}
                    />
                }
                onPress={() => onToggle(person)}
            />
        );
    }

    return (
        <>
            <PeopleSearchField value={searchText} onChangeText={setSearchText} />
            <CardList
                query={query}
                items={people}
                renderItem={renderPerson}
                empty={
                    query.hasMore ? null : (
                        <EmptyMessage
                            icon="account-search-outline"
                            title={t(search ? 'common.people.emptyTitle' : 'chat.nobodyElseTitle')}
                            message={search && t('common.people.emptyMessage')}
                        />
                    )
                }
            />
        </>
    );
}
