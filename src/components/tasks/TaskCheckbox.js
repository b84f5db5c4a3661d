import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, spacing } from '../../theme/tokens.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import { STATUS_APPEARANCE } from './taskAppearance.js';

/** Shows a task's status. Unless it is read-only, a tap marks the task done or reopens it. */
export default function TaskCheckbox({ title, status, isReadOnly, onChange }) {
    const { t } = useTranslation();
    const { icon, tone } = STATUS_APPEARANCE[status];
    const statusIcon = <Icon name={icon} color={tone} size={24} />;
    if (isReadOnly) {
        return <View style={[styles.checkbox, styles.readOnly]}>{statusIcon}</View>;
    }
    const isDone = status === 'done';
    return (
        <Touchable
            role="checkbox"
            aria-checked={isDone}
            aria-label={t('tasks.doneCheckbox', { title })}
            onPress={() => onChange(isDone ? 'todo' : 'done')}
            style={styles.checkbox}
        >
            {statusIcon}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    checkbox: { width: 50, alignItems: 'center', paddingTop: spacing.md },
    readOnly: { opacity: DISABLED_OPACITY },
});
