import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Logo from '../../components/common/Logo.js';

/** Continues the native launch screen while the stored session is read. */
export default function LaunchScreen() {
    const { colors } = useTheme();
    return (
        <View style={[styles.screen, { backgroundColor: colors.surface }]}>
            <Logo size={96} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
