import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

const APPEARANCE_BY_ROUTE = {
    TimeHistory: { icon: 'history', tone: 'brand' },
    Leave: { icon: 'beach', tone: 'leave' },
    TeamAbsences: { icon: 'calendar-account-outline', tone: 'schedule' },
    Documents: { icon: 'file-document-outline', tone: 'success' },
    Settings: { icon: 'cog-outline', tone: 'neutral' },
};

/** A card with one row for each of routeNames. */
export default function ScreenLinks({ routeNames }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <ListGroup>
            {routeNames.map(routeName => (
                <ListRow
                    key={routeName}
                    {...APPEARANCE_BY_ROUTE[routeName]}
                    title={t(`common.links.${routeName}.title`)}
                    subtitle={t(`common.links.${routeName}.subtitle`)}
                    onPress={() => navigation.navigate(routeName)}
                />
            ))}
        </ListGroup>
    );
}
