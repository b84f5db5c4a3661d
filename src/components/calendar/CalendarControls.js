import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile.js';
import { spacing } from '../../theme/tokens.js';
import ChipGroup from '../ui/ChipGroup.js';
import SegmentedControl from '../ui/SegmentedControl.js';

const VIEWS = ['month', 'week', 'day'];
const OWN_SCOPE = 'me';

/** Selects the view and whose calendar it is. teamId is null for the person's own. */
export default function CalendarControls({ view, teamId, onViewChange, onTeamChange }) {
    const { t } = useTranslation();
    const { teams } = useProfile();
    const scopeOptions = [
        { value: OWN_SCOPE, label: t('calendar.me') },
        ...teams.map(team => ({
            value: team.id,
            label: teams.length === 1 ? t('calendar.team') : team.name,
        })),
    ];
    return (
        <View style={styles.controls}>
            <SegmentedControl
                label={t('calendar.viewLabel')}
                options={VIEWS.map(value => ({ value, label: t(`calendar.view.${value}`) }))}
                value={view}
                onChange={onViewChange}
                style={styles.views}
            />
            <View style={styles.scopes}>
                <ChipGroup
                    label={t('calendar.scopeLabel')}
                    options={scopeOptions}
                    value={teamId ?? OWN_SCOPE}
                    onChange={value => onTeamChange(value === OWN_SCOPE ? null : value)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    views: { flexGrow: 1, flexBasis: 208 },
    scopes: { maxWidth: '100%' },
});
