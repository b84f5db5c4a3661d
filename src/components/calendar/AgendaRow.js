import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import ListRow from '../ui/ListRow.js';
import { describeEntry } from './describeEntry.js';

function AgendaRow({ entry, onSelect }) {
    const { t } = useTranslation();
    const text = useCalendarText();
    const { details, ...rowProps } = describeEntry(entry, { t, text });
    return <ListRow {...rowProps} subtitle={details.join(' · ')} onPress={() => onSelect(entry)} />;
}

export default memo(AgendaRow);
