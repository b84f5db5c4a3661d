import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { logoColors } from '../../theme/colors.js';

const BELL_PATH =
    'M32 18c-8.3 0-14 6-14 14v6.5c0 1.5-.6 2.9-1.7 3.9l-1.8 1.7c-1.2 1.2-.4 3.4 1.4 3.4h32.2c1.8 0 2.6-2.2 1.4-3.4l-1.8-1.7c-1.1-1-1.7-2.4-1.7-3.9V32c0-8-5.7-14-14-14z';
const CLAPPER_PATH = 'M26.5 50h11a5.5 5.2 0 0 1-11 0z';

/** A bell with the noon sun as its crown. */
export default function Logo({ size }) {
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 64 64">
                <Rect width={64} height={64} rx={16} fill={logoColors.background} />
                <Circle cx={32} cy={15} r={6} fill={logoColors.sun} />
                <Path d={BELL_PATH} fill={logoColors.bell} />
                <Path d={CLAPPER_PATH} fill={logoColors.bell} />
            </Svg>
        </View>
    );
}
