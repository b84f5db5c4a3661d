import Avatar, { getPersonTone } from '../ui/Avatar.js';
import IconTile from '../ui/IconTile.js';

export default function ConversationAvatar({ kind, title, size }) {
    return kind === 'group' ? (
        <IconTile icon="account-group-outline" tone={getPersonTone(title)} size={size} />
    ) : (
        <Avatar name={title} size={size} />
    );
}
