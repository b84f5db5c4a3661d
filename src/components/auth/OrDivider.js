import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';

export default function OrDivider() {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <Divider bold style={styles.line} />
            <AppText color="textSecondary">{t('auth.or')}</AppText>
            <Divider bold style={styles.line} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1 },
});
