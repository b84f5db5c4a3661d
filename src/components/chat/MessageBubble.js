import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import { getPersonTone } from '../ui/Avatar.js';
import MessageText from './MessageText.js';

export default function MessageBubble({ body, isOwn, senderName, caption }) {
    const { colors } = useTheme();
    const themedStyle = {
        backgroundColor: isOwn ? colors.action : colors.surface,
        boxShadow: `0 1px 2px ${colors.shadow}`,
    };
    return (
        <View style={[styles.bubble, isOwn ? styles.own : styles.received, themedStyle]}>
            {senderName !== null && (
                <AppText
                    variant="captionStrong"
                    color={getPersonTone(senderName)}
                    numberOfLines={1}
                >
                    {senderName}
                </AppText>
            )}
            <MessageText
                text={body}
                color={isOwn ? 'onAction' : 'text'}
                linkColor={isOwn ? 'onAction' : 'link'}
            />
            <AppText
                variant="caption"
                color={isOwn ? 'onActionMuted' : 'textSecondary'}
                style={styles.caption}
            >
                {caption}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    bubble: {
        maxWidth: '82%',
        gap: 2,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
    },
    own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
    received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
    caption: { alignSelf: 'flex-end' },
});
