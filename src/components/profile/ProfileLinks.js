import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

const LINKS = [
    { routeName: 'Documents', textKey: 'documents', icon: 'file-document-outline', tone: 'brand' },
    { routeName: 'TimeHistory', textKey: 'timeHistory', icon: 'history', tone: 'success' },
    { routeName: 'Leave', textKey: 'leave', icon: 'beach', tone: 'leave' },
    { routeName: 'Settings', textKey: 'settings', icon: 'cog-outline', tone: 'neutral' },
];

export default function ProfileLinks() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListGroup>
            {LINKS.map(({ routeName, textKey, icon, tone }) => (
                <ListRow
                    key={routeName}
                    icon={icon}
                    tone={tone}
                    title={t(`profile.${textKey}.title`)}
                    subtitle={t(`profile.${textKey}.subtitle`)}
                    onPress={() => navigation.navigate(routeName)}
                />
            ))}
        </ListGroup>
    );
}
