import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';
import { getInitials } from '../../utils/names.js';
import AppText from './AppText.js';

const AVATAR_TONES = ['brand', 'schedule', 'warning', 'success', 'leave'];

/** A person has the same tone on every screen. */
export function getPersonTone(fullName) {
    const checksum = Array.from(fullName).reduce((sum, letter) => sum + letter.codePointAt(0), 0);
    return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export default function Avatar({ name, size = 42, tone = getPersonTone(name) }) {
    const { tones } = useTheme();
    const circle = { width: size, height: size, backgroundColor: tones[tone].tint };
    const fontSize = Math.max(12, Math.round(size * 0.35));
    return (
        <View aria-hidden style={[styles.avatar, circle]}>
            <AppText
                variant="title"
                color={tone}
                allowFontScaling={false}
                style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
            >
                {getInitials(name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
