import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';
import Icon from './Icon.js';

const DEFAULT_SIZE = 42;

export default function IconTile({ icon, tone = 'brand', size = DEFAULT_SIZE }) {
    const { tones } = useTheme();
    const scale = size / DEFAULT_SIZE;
    const shape = { width: size, height: size, borderRadius: radii.tile * scale };
    return (
        <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} color={tone} size={Math.round(22 * scale)} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
