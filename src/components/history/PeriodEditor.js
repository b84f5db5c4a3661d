import { createEmptyBreak } from '@noonbell/domain/correctionDraft.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import SplitRow from '../ui/SplitRow.js';
import DraftTimeField from './DraftTimeField.js';
import { removeAt, replaceAt } from './listEdits.js';

const INTERVAL_KINDS = {
    period: {
        icon: 'briefcase-outline',
        tone: 'brand',
        fields: [
            { key: 'clockIn', eventType: 'in' },
            { key: 'clockOut', eventType: 'out' },
        ],
    },
    break: {
        icon: 'coffee-outline',
        tone: 'warning',
        fields: [
            { key: 'start', eventType: 'break_start' },
            { key: 'end', eventType: 'break_end' },
        ],
    },
};

function IntervalEditor({ kind, interval, suggestedTime, isSubmitted, onChange, onRemove }) {
    const { t } = useTranslation();
    const { icon, tone, fields } = INTERVAL_KINDS[kind];
    const startTime = interval[fields[0].key].time;
    return (
        <>
            <View style={styles.header}>
                <Icon name={icon} size={20} color={tone} />
                <AppText variant="rowTitle" style={styles.title}>
                    {t(`history.form.${kind}.title`)}
                </AppText>
                <IconButton
                    icon="trash-can-outline"
                    variant="plain"
                    color="textSecondary"
                    label={t(`history.form.${kind}.remove`)}
                    onPress={onRemove}
                />
            </View>
            <SplitRow>
                {fields.map(({ key, eventType }) => (
                    <DraftTimeField
                        key={key}
                        eventType={eventType}
                        field={interval[key]}
                        suggestedTime={startTime ?? suggestedTime}
                        isSubmitted={isSubmitted}
                        onChange={field => onChange({ ...interval, [key]: field })}
                    />
                ))}
            </SplitRow>
        </>
    );
}

/** Edits one resolved period of a draft, with its breaks. */
export default function PeriodEditor({ period, isSubmitted, onChange, onRemove }) {
    const { t } = useTranslation();
    const setBreaks = breaks => onChange({ ...period, breaks });
    return (
        <Card style={styles.card}>
            <View>
                <IntervalEditor
                    kind="period"
                    interval={period}
                    isSubmitted={isSubmitted}
                    onChange={onChange}
                    onRemove={onRemove}
                />
            </View>
            {period.breaks.map((interval, index) => (
                <View key={index}>
                    <Divider style={styles.divider} />
                    <IntervalEditor
                        kind="break"
                        interval={interval}
                        suggestedTime={period.clockIn.time}
                        isSubmitted={isSubmitted}
                        onChange={value => setBreaks(replaceAt(period.breaks, index, value))}
                        onRemove={() => setBreaks(removeAt(period.breaks, index))}
                    />
                </View>
            ))}
            <Button
                variant="text"
                icon="plus"
                label={t('history.form.break.add')}
                onPress={() => setBreaks([...period.breaks, createEmptyBreak()])}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xs },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginRight: -spacing.sm,
    },
    title: { flex: 1 },
    divider: { marginTop: spacing.md },
});
