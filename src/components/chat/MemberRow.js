import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile.js';
import Avatar from '../ui/Avatar.js';
import ListRow from '../ui/ListRow.js';
import StatusPill from '../ui/StatusPill.js';

export default function MemberRow({ member }) {
    const { t } = useTranslation();
    const isSelf = member.id === useProfile().employee.id;
    return (
        <ListRow
            title={member.fullName}
            subtitle={member.jobTitle}
            leading={<Avatar name={member.fullName} />}
            trailing={isSelf && <StatusPill label={t('chat.you')} tone="brand" />}
        />
    );
}
