import { useTranslation } from 'react-i18next';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import BottomSheet from '../ui/BottomSheet.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import { ENTRY_APPEARANCE } from './calendarAppearance.js';

export default function AddMenuSheet({ teamId, date, onCopyWeek, onClose }) {
    const { t } = useTranslation();
    const navigate = useSheetNavigation(onClose);
    return (
        <BottomSheet title={t('calendar.add')} onClose={onClose}>
            <ListGroup>
                <ListRow
                    {...ENTRY_APPEARANCE.shift}
                    title={t('calendar.addShift')}
                    subtitle={t('calendar.addShiftHint')}
                    onPress={() => navigate('NewShift', { date })}
                />
                <ListRow
                    {...ENTRY_APPEARANCE.event}
                    title={t('calendar.addEvent')}
                    subtitle={t('calendar.addEventHint')}
                    onPress={() => navigate('EventForm', { date, teamId })}
                />
                <ListRow
                    icon="content-copy"
                    title={t('calendar.copy.action')}
                    subtitle={t('calendar.copy.hint')}
                    onPress={onCopyWeek}
                />
            </ListGroup>
        </BottomSheet>
    );
}
