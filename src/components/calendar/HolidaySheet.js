import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import BottomSheet from '../ui/BottomSheet.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import { ENTRY_APPEARANCE } from './calendarAppearance.js';

export default function HolidaySheet({ item: holiday, onClose }) {
    const { t } = useTranslation();
    const { formatDateLabel } = useFormat();
    return (
        <BottomSheet title={holiday.name} onClose={onClose}>
            <ListGroup>
                <ListRow
                    {...ENTRY_APPEARANCE.holiday}
                    title={formatDateLabel(holiday.date, 'long')}
                    subtitle={t('calendar.holidayNote')}
                />
            </ListGroup>
        </BottomSheet>
    );
}
