import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PeopleList from '../common/PeopleList.js';
import BottomSheet from '../ui/BottomSheet.js';
import PickerField from '../ui/PickerField.js';

/** Picks a member or the manager of the team. value is {id, fullName} or null. */
export default function AssigneeField({ teamId, value, onChange }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    function selectPerson(person) {
        setIsOpen(false);
        onChange(person);
    }

    return (
        <>
            <PickerField
                label={t('tasks.assignee')}
                valueText={value?.fullName}
                placeholder={t('tasks.unassigned')}
                onPress={() => setIsOpen(true)}
                onClear={() => onChange(null)}
            />
            {isOpen && (
                <BottomSheet
                    isFullHeight
                    title={t('tasks.assignee')}
                    onClose={() => setIsOpen(false)}
                >
                    <PeopleList
                        filter={{ teamId }}
                        selectedIds={value ? [value.id] : []}
                        onToggle={selectPerson}
                    />
                </BottomSheet>
            )}
        </>
    );
}
