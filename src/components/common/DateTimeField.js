import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useServices } from '../../services/ServicesContext.js';
import PickerField from '../ui/PickerField.js';

const DEFAULT_TIME = '09:00';

/** Picks a date (YYYY-MM-DD) or, with mode="time", a time (HH:mm) with the platform's picker. */
export default function DateTimeField({
    mode = 'date',
    value,
    minimumDate,
    maximumDate,
    onChange,
    ...fieldProps
}) {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const { formatDateLabel } = useFormat();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);
    const isDate = mode === 'date';
    const dateStyle = value?.startsWith(today.slice(0, 4)) ? 'short' : 'dayMonthYearShort';

    function handleConfirm(pickedValue) {
        setIsOpen(false);
        onChange(pickedValue);
    }

    return (
        <>
            <PickerField
                valueText={value && isDate ? formatDateLabel(value, dateStyle) : value}
                placeholder={t(isDate ? 'common.chooseDate' : 'common.chooseTime')}
                icon={isDate ? 'calendar' : 'clock-outline'}
                onPress={() => setIsOpen(true)}
                {...fieldProps}
            />
            {isOpen && (
                <DateTimePicker
                    mode={mode}
                    title={fieldProps.label}
                    value={value || (isDate ? (minimumDate ?? today) : DEFAULT_TIME)}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onConfirm={handleConfirm}
                    onCancel={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
