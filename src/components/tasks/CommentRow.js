import { toZonedDate } from '@noonbell/domain/dates.js';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';

export default function CommentRow({ comment }) {
    const { timezone } = useProfile().company;
    const { formatRelativeDate, formatTime } = useFormat();
    const date = formatRelativeDate(toZonedDate(comment.createdAt, timezone), 'dayMonthShort');
    return (
        <View style={styles.row}>
            <Avatar name={comment.authorName} size={34} />
            <View style={styles.text}>
                <View style={styles.heading}>
                    <AppText variant="bodyStrong">{comment.authorName}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {`${date}, ${formatTime(comment.createdAt)}`}
                    </AppText>
                </View>
                <AppText selectable>{comment.body}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
    text: { flex: 1, gap: 2 },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.sm,
    },
});
