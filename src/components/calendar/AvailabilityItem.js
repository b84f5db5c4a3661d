import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { getFirstName } from '../../utils/names.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Touchable from '../ui/Touchable.js';
import { AVAILABILITY_TONES } from './calendarAppearance.js';

function AvailabilityItem({ member, availability, onSelect }) {
    const { t } = useTranslation();
    const tone = AVAILABILITY_TONES[availability];
    const label = t(`calendar.availability.${availability}`);
    return (
        <Touchable
            aria-label={`${member.fullName}, ${label}`}
            onPress={() => onSelect(member)}
            style={styles.item}
        >
            <Avatar name={member.fullName} tone={tone} />
            <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
                {getFirstName(member.fullName)}
            </AppText>
            <AppText variant="caption" color={tone} numberOfLines={1}>
                {label}
            </AppText>
        </Touchable>
    );
}

export default memo(AvailabilityItem);

const styles = StyleSheet.create({
    item: { minWidth: 66, alignItems: 'center', paddingHorizontal: 6, paddingVertical: spacing.md },
    name: { maxWidth: 88, marginTop: 5 },
});
