import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import StatusPill from '../ui/StatusPill.js';
import Touchable from '../ui/Touchable.js';

/** Who is asking, with a pill (`label`, `tone`) for the kind of request. onPress is optional. */
export default function ApprovalCardHeader({ fullName, subtitle, label, tone, onPress }) {
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={styles.header}>
            <Avatar name={fullName} />
            <View style={styles.content}>
                <View style={styles.text}>
                    <AppText variant="rowTitle">{fullName}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {subtitle}
                    </AppText>
                </View>
                <StatusPill label={label} tone={tone} />
            </View>
        </Container>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: spacing.md },
    // The pill moves under the text when it would leave the text less than its flexBasis.
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        gap: 6,
    },
    text: { flexGrow: 1, flexBasis: 150, gap: 1 },
});
