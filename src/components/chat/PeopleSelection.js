import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, spacing } from '../../theme/tokens.js';
import { getFirstName } from '../../utils/names.js';
import PeopleList from '../common/PeopleList.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';

/** A PeopleList under a row of the selected people, latest first. `hint` fills the row until then. */
export default function PeopleSelection({ hint, selectedPeople, hiddenIds, onChange }) {
    const { t } = useTranslation();
    const selectedIds = selectedPeople.map(person => person.id);

    function togglePerson(person) {
        const otherPeople = selectedPeople.filter(({ id }) => id !== person.id);
        onChange(selectedIds.includes(person.id) ? otherPeople : [person, ...otherPeople]);
    }

    return (
        <>
            <View style={styles.selection}>
                {selectedPeople.length === 0 ? (
                    <AppText color="textSecondary" style={styles.hint}>
                        {hint}
                    </AppText>
                ) : (
                    <ScrollView
                        horizontal
                        role="group"
                        aria-label={t('chat.selectedPeople')}
                        showsHorizontalScrollIndicator={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.chips}
                    >
                        {selectedPeople.map(person => (
                            <Chip
                                key={person.id}
                                role="checkbox"
                                icon="close"
                                label={getFirstName(person.fullName)}
                                isSelected
                                onPress={() => togglePerson(person)}
                            />
                        ))}
                    </ScrollView>
                )}
            </View>
            <PeopleList selectedIds={selectedIds} hiddenIds={hiddenIds} onToggle={togglePerson} />
        </>
    );
}

const styles = StyleSheet.create({
    selection: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginVertical: spacing.sm },
    hint: { paddingHorizontal: spacing.lg },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
