import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';

/** A label with its value beside it, or below it when the two do not fit on one line. */
export default function DetailRow({ label, value }) {
    const { t } = useTranslation();
    return (
        <View accessible style={styles.row}>
            <AppText color="textSecondary">{label}</AppText>
            {value ? (
                <AppText variant="bodyStrong" style={styles.value}>
                    {value}
                </AppText>
            ) : (
                <AppText color="textSecondary">{t('profile.job.notSet')}</AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.lg,
        padding: 14,
    },
    value: { flexShrink: 1 },
});
