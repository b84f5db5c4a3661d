import Avatar from '../ui/Avatar.js';
import IconTile from '../ui/IconTile.js';

export default function AssigneeAvatar({ name }) {
    return name ? (
        <Avatar name={name} />
    ) : (
        <IconTile icon="account-question-outline" tone="neutral" />
    );
}
