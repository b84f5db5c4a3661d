import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ChoiceDialog from '../ui/ChoiceDialog.js';

/** report is the body of a shift_clash refusal. onChoose receives 'skip', 'save' or null. */
export default function ClashDialog({ report, onChoose }) {
    const { t } = useTranslation();
    const { formatDate } = useFormat();
    const { clashes, clashCount, clashFreeCount } = report;
    const unlistedCount = clashCount - clashes.length;
    const lines = [
        ...clashes.map(({ reason, fullName, date }) =>
            t(`calendar.clash.${reason}`, { name: fullName, date: formatDate(date, 'short') }),
        ),
        unlistedCount > 0 && t('calendar.clash.more', { count: unlistedCount }),
    ];
    const actions = [
        clashFreeCount > 0 && {
            label: t('calendar.clash.skip', { count: clashFreeCount }),
            onPress: () => onChoose('skip'),
        },
        {
            label: t('calendar.clash.save'),
            variant: 'tonal',
            tone: 'warning',
            onPress: () => onChoose('save'),
        },
        {
            label: t('common.cancel'),
            variant: 'tonal',
            tone: 'neutral',
            onPress: () => onChoose(null),
        },
    ];
    return (
        <ChoiceDialog
            icon="alert-outline"
            tone="warning"
            title={t('calendar.clash.title', { count: clashCount })}
            message={lines.filter(Boolean).join('\n')}
            actions={actions.filter(Boolean)}
            onDismiss={() => onChoose(null)}
        />
    );
}
