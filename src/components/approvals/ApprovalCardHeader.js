import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/tokens.js';
import Avatar from '../ui/Avatar.js';
import ListRow from '../ui/ListRow.js';
import StatusPill from '../ui/StatusPill.js';

/** Who is asking, with a pill (`label`, `tone`) for the kind of request. onPress is optional. */
export default function ApprovalCardHeader({ fullName, subtitle, label, tone, onPress }) {
    return (
        <ListRow
            title={fullName}
            subtitle={subtitle}
            leading={<Avatar name={fullName} />}
            trailing={<StatusPill label={label} tone={tone} />}
            onPress={onPress}
            style={styles.header}
        />
    );
}

const styles = StyleSheet.create({
    header: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, paddingVertical: 0 },
});
