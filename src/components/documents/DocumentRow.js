import { toZonedDate } from '@noonbell/domain/dates.js';
import { DEFAULT_PAYSLIP_TITLE } from '@noonbell/domain/documents.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import { selectIsFileStored } from '../../store/documents/downloads.slice.js';
import { getDocumentFileName } from '../../store/documents/downloads.thunks.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';
import StatusPill from '../ui/StatusPill.js';

const APPEARANCE_BY_CATEGORY = {
    payslip: { icon: 'cash-multiple', tone: 'success' },
    contract: { icon: 'file-sign', tone: 'leave' },
    policy: { icon: 'book-open-outline', tone: 'schedule' },
    other: { icon: 'file-document-outline', tone: 'warning' },
};

function formatFileSize(sizeBytes, formatNumber) {
    const kilobytes = Math.ceil(sizeBytes / 1024);
    const megabytes = Math.round((kilobytes / 1024) * 10) / 10;
    return kilobytes < 1000 ? `${kilobytes}\u00a0KB` : `${formatNumber(megabytes)}\u00a0MB`;
}

/** A payslip is titled by its month. Any other document shows who receives it, and its date. */
function useDocumentLabels({ category, title, period, employeeId, publishedAt, sizeBytes }) {
    const { t } = useTranslation();
    const { company } = useProfile();
    const { formatDateLabel, formatNumber, formatRelativeDate } = useFormat();
    const month = period && formatDateLabel(`${period}-01`, 'monthYear');
    const size = formatFileSize(sizeBytes, formatNumber);
    if (category === 'payslip') {
        const name = title === DEFAULT_PAYSLIP_TITLE ? t('documents.payslip') : title;
        return { title: month, subtitle: `${name} · ${size}` };
    }
    const publishedDate = toZonedDate(publishedAt, company.timezone);
    const details = `${month ?? formatRelativeDate(publishedDate, 'dayMonthShort')} · ${size}`;
    return { title, subtitle: employeeId ? `${t('documents.private')} · ${details}` : details };
}

export default function DocumentRow({ document }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { title, subtitle } = useDocumentLabels(document);
    const fileName = getDocumentFileName(document);
    const isStored = useSelector(state => selectIsFileStored(state, fileName));

    function openDocument() {
        const { id, contentType } = document;
        navigation.navigate('FileViewer', {
            title,
            path: `/documents/${id}/file`,
            fileName,
            contentType,
        });
    }

    return (
        <ListRow
            {...APPEARANCE_BY_CATEGORY[document.category]}
            title={title}
            subtitle={subtitle}
            trailing={
                isStored ? (
                    <StatusPill tone="brand" icon="check" label={t('documents.saved')} />
                ) : (
                    <Icon name="tray-arrow-down" color="textSecondary" />
                )
            }
            onPress={openDocument}
        />
    );
}
