import { useTranslation } from 'react-i18next';
import Checkbox from '../ui/Checkbox.js';
import SplitRow from '../ui/SplitRow.js';

const RANGE_LABEL_KEYS = {
    startHalf: 'leave.form.halfFirstDay',
    endHalf: 'leave.form.halfLastDay',
};
const SINGLE_DATE_LABEL_KEYS = {
    endHalf: 'leave.form.morningOnly',
    startHalf: 'leave.form.afternoonOnly',
};

/** The half-day flags of the request form. On a single date they exclude each other. */
export default function HalfDayFields({ form, period }) {
    const { t } = useTranslation();
    const isSingleDate = period.startDate !== '' && period.startDate === period.endDate;
    const labelKeys = isSingleDate ? SINGLE_DATE_LABEL_KEYS : RANGE_LABEL_KEYS;

    function setFlag(flag, isChecked) {
        if (isSingleDate) {
            form.setValue(flag === 'startHalf' ? 'endHalf' : 'startHalf', false);
        }
        form.setValue(flag, isChecked, { shouldDirty: true });
    }

    return (
        <SplitRow>
            {Object.entries(labelKeys).map(([flag, labelKey]) => (
                <Checkbox
                    key={flag}
                    label={t(labelKey)}
                    isChecked={period[flag]}
                    onChange={isChecked => setFlag(flag, isChecked)}
                />
            ))}
        </SplitRow>
    );
}
