import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import Card from './Card.js';

/** The outline of a card of rows, shown until the first reply arrives. */
export default function Skeleton({ rowCount = 4 }) {
    const { t } = useTranslation();
    const fill = { backgroundColor: useTheme().colors.surfaceMuted };
    return (
        <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={styles.row}>
                    <View style={[styles.tile, fill]} />
                    <View style={styles.lines}>
                        <View style={[styles.line, styles.titleLine, fill]} />
                        <View style={[styles.line, styles.subtitleLine, fill]} />
                    </View>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xl },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    tile: { width: 42, height: 42, borderRadius: radii.tile },
    lines: { flex: 1, gap: spacing.sm },
    line: { height: 12, borderRadius: radii.pill },
    titleLine: { width: '65%' },
    subtitleLine: { width: '40%' },
});
