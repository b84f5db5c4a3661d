import { getAvailability, getWeekRange } from '@noonbell/domain/schedule.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import { spacing } from '../../theme/tokens.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import SectionHeader from '../ui/SectionHeader.js';
import AvailabilityItem from './AvailabilityItem.js';
import { renderMemberSheet } from './renderMemberSheet.js';
import TeamAvailabilitySheet from './TeamAvailabilitySheet.js';

const PAGE_SIZE = 20;
const VISIBLE_ITEM_COUNT = 6;

/** Shows each member of a team as available, on shift or absent on day. */
function AvailabilityRow({ teamId, day }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const queryArgs = { teamId, ...getWeekRange(day.date), limit: PAGE_SIZE };
    const query = useCachedPages(calendarApi.endpoints.listCalendarMembers, queryArgs);
    const [selectedMember, setSelectedMember] = useState(null);
    const [isListOpen, setIsListOpen] = useState(false);

    const renderMember = ({ item }) => (
        <AvailabilityItem
            member={item}
            availability={getAvailability(item, day)}
            onSelect={setSelectedMember}
        />
    );
    const placeholder = query.error ? (
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={query.refetch} />
    ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
    );

    return (
        <>
            <SectionHeader
                title={t('calendar.availabilityTitle')}
                trailing={
                    <Button
                        variant="text"
                        label={t('calendar.seeAll')}
                        onPress={() => setIsListOpen(true)}
                    />
                }
                style={styles.header}
            />
            <Card isFlush style={styles.card}>
                {query.data ? (
                    <FlatList
                        horizontal
                        data={query.data}
                        renderItem={renderMember}
                        initialNumToRender={VISIBLE_ITEM_COUNT}
                        windowSize={3}
                        onEndReached={query.loadMore}
                        onEndReachedThreshold={1}
                        showsHorizontalScrollIndicator={false}
                        contentContainerStyle={styles.members}
                    />
                ) : (
                    placeholder
                )}
            </Card>
            {selectedMember &&
                renderMemberSheet({
                    member: selectedMember,
                    date: day.date,
                    onClose: () => setSelectedMember(null),
                })}
            {isListOpen && (
                <TeamAvailabilitySheet
                    queryArgs={queryArgs}
                    day={day}
                    onClose={() => setIsListOpen(false)}
                />
            )}
        </>
    );
}

export default memo(AvailabilityRow);

const styles = StyleSheet.create({
    // The button's touch target is larger than the heading, and must not add space around it.
    header: { marginTop: -spacing.sm, marginBottom: -spacing.md, marginRight: -spacing.md },
    card: { minHeight: 104, justifyContent: 'center' },
    members: { paddingHorizontal: spacing.xs },
});
