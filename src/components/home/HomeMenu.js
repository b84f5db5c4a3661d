import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

const MENU_ITEMS = [
    { routeName: 'TimeHistory', icon: 'history', tone: 'brand' },
    { routeName: 'Leave', icon: 'beach', tone: 'leave' },
    { routeName: 'TeamAbsences', icon: 'calendar-account-outline', tone: 'schedule' },
    { routeName: 'Documents', icon: 'file-document-outline', tone: 'success' },
];

export default function HomeMenu() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListGroup>
            {MENU_ITEMS.map(({ routeName, icon, tone }) => (
                <ListRow
                    key={routeName}
                    icon={icon}
                    tone={tone}
                    title={t(`home.menu.${routeName}.title`)}
                    subtitle={t(`home.menu.${routeName}.subtitle`)}
                    onPress={() => navigation.navigate(routeName)}
                />
            ))}
        </ListGroup>
    );
}
