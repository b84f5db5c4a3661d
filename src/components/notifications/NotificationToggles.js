import { NOTIFICATION_CATEGORIES } from '@noonbell/domain/notifications.js';
import { useTranslation } from 'react-i18next';
import { Switch, useTheme } from 'react-native-paper';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { notificationsApi } from '../../store/notifications/notifications.api.js';
import { spacing } from '../../theme/tokens.js';
import { showErrorToast } from '../../utils/toast.js';
import QueryView from '../common/QueryView.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import { CATEGORY_APPEARANCE } from './notificationAppearance.js';

function CategoryToggle({ category, isEnabled }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const [setCategoryEnabled] = notificationsApi.useSetCategoryEnabledMutation();
    const label = t(`notifications.categories.${category}.title`);
    const handleChange = value =>
        setCategoryEnabled({ category, isEnabled: value }).unwrap().catch(showErrorToast);
    return (
        <ListRow
            {...CATEGORY_APPEARANCE[category]}
            title={label}
            subtitle={t(`notifications.categories.${category}.description`)}
            trailing={
                <Switch
                    // The native Switch ignores aria-label.
                    accessibilityLabel={label}
                    hitSlop={spacing.md}
                    color={colors.onAction}
                    trackColor={{ true: colors.action, false: colors.inputBorder }}
                    value={isEnabled}
                    onValueChange={handleChange}
                />
            }
        />
    );
}

export default function NotificationToggles() {
    const query = useCachedQuery(notificationsApi.endpoints.getNotificationSettings);
    return (
        <QueryView query={query} skeletonRowCount={NOTIFICATION_CATEGORIES.length}>
            {settings => (
                <ListGroup>
                    {NOTIFICATION_CATEGORIES.map(category => (
                        <CategoryToggle
                            key={category}
                            category={category}
                            isEnabled={settings[category]}
                        />
                    ))}
                </ListGroup>
            )}
        </QueryView>
    );
}
