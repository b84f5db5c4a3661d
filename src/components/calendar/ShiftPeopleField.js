import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import PeopleList from '../common/PeopleList.js';
import BottomSheet from '../ui/BottomSheet.js';
import Button from '../ui/Button.js';
import PickerField from '../ui/PickerField.js';

const MANAGED_FILTER = { scope: 'managed' };
const MAX_SHOWN_NAMES = 4;

/** Picks the `employeeIds` of a form among the people that the manager may schedule. */
export default function ShiftPeopleField({ form, initialPeople }) {
    const { t } = useTranslation();
    const { formatPeople } = useCalendarText();
    const { field, fieldState } = useController({ control: form.control, name: 'employeeIds' });
    const [people, setPeople] = useState(initialPeople);
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    const count = people.length;

    function togglePerson(person) {
        const otherPeople = people.filter(({ id }) => id !== person.id);
        const nextPeople = otherPeople.length < count ? otherPeople : [...people, person];
        setPeople(nextPeople);
        field.onChange(nextPeople.map(({ id }) => id));
    }

    return (
        <>
            <PickerField
                label={t('calendar.form.people')}
                placeholder={t('calendar.form.choosePeople')}
                valueText={
                    count === 1
                        ? people[0].fullName
                        : formatPeople({ people: people.slice(0, MAX_SHOWN_NAMES), count })
                }
                icon="account-multiple-plus-outline"
                error={fieldState.error?.message}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <BottomSheet
                    isFullHeight
                    title={t('calendar.form.choosePeople')}
                    footer={
                        <Button label={t('common.doneWithCount', { count })} onPress={closeSheet} />
                    }
                    onClose={closeSheet}
                >
                    <PeopleList
                        filter={MANAGED_FILTER}
                        selectedIds={field.value}
                        onToggle={togglePerson}
                    />
                </BottomSheet>
            )}
        </>
    );
}
