import { useTranslation } from 'react-i18next';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import Button from '../ui/Button.js';

export default function AddMemberShiftButton({ member: { id, fullName }, date, onNavigate }) {
    const { t } = useTranslation();
    const navigate = useSheetNavigation(onNavigate);
    return (
        <Button
            icon="plus"
            label={t('calendar.addShift')}
            onPress={() => navigate('NewShift', { date, people: [{ id, fullName }] })}
        />
    );
}
