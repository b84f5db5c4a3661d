import { StyleSheet, View } from 'react-native';
import ProgressBar from '../ui/ProgressBar.js';

/** The used days of balance, then its pending days and requestedDays in a lighter shade. */
export default function BalanceBar({ balance, requestedDays = 0, tone }) {
    const segments = [
        { value: balance.usedDays, tone },
        { value: balance.pendingDays, tone, isFaded: true },
        { value: requestedDays, tone, isFaded: true },
    ];
    return (
        <View style={styles.bar}>
            <ProgressBar total={balance.totalDays} segments={segments} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { marginTop: 6, marginBottom: 2 },
});
