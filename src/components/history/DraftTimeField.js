import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import DateTimeField from '../common/DateTimeField.js';
import Checkbox from '../ui/Checkbox.js';

function getHintKey({ time, isMissing, isNextDay }) {
    if (time === null) {
        return isMissing ? null : 'history.form.optionalTime';
    }
    return isNextDay ? 'history.nextDay' : null;
}

/** Edits one resolved field of a draft. The picker of an empty field opens at suggestedTime. */
export default function DraftTimeField({ eventType, field, suggestedTime, isSubmitted, onChange }) {
    const { t } = useTranslation();
    const { formatTime } = useFormat();
    const hintKey = getHintKey(field);
    return (
        <View>
            <DateTimeField
                mode="time"
                label={t(`history.event.${eventType}`)}
                placeholder={t('history.form.setTime')}
                value={field.time ?? suggestedTime}
                // It differs from field.time for a time that a daylight saving change skips.
                valueText={field.time && formatTime(field.minuteMs)}
                hint={hintKey && t(hintKey)}
                error={isSubmitted && field.isMissing && t('common.chooseTime')}
                onChange={time => onChange({ ...field, time })}
            />
            {field.isAmbiguous && (
                <Checkbox
                    label={t('history.form.secondOccurrence')}
                    isChecked={field.isSecondOccurrence}
                    onChange={isSecondOccurrence => onChange({ ...field, isSecondOccurrence })}
                />
            )}
        </View>
    );
}
