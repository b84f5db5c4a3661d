import { isTaskOverdue } from '@noonbell/domain/tasks.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaskPermissions } from '../../hooks/tasks/useTaskPermissions.js';
import { useTaskStatus } from '../../hooks/tasks/useTaskStatus.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Touchable from '../ui/Touchable.js';
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from './taskAppearance.js';
import TaskCheckbox from './TaskCheckbox.js';
import TaskFact from './TaskFact.js';

/** Inside a project the row names the assignee, and elsewhere the project. */
function TaskListRow({ task, today, isInProject, onStatusChange }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatRelativeDate } = useFormat();
    const hasLargeText = useHasLargeText();
    const { canChangeStatus } = useTaskPermissions(task);
    const [status, setStatus] = useTaskStatus(task);
    const { title, dueDate, priority, assigneeName } = task;
    const isDone = status === 'done';
    const isOverdue = isTaskOverdue({ status, dueDate }, today);
    const date = dueDate && formatRelativeDate(dueDate, 'dayMonthShort');

    function handleStatusChange(newStatus) {
        onStatusChange();
        setStatus(newStatus);
    }

    return (
        <View style={styles.row}>
            <TaskCheckbox
                title={title}
                status={status}
                isReadOnly={!canChangeStatus}
                onChange={handleStatusChange}
            />
            <Touchable
                onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
                style={styles.link}
            >
                <View style={styles.text}>
                    <AppText
                        variant="rowTitle"
                        color={isDone ? 'textSecondary' : 'text'}
                        numberOfLines={hasLargeText ? 4 : 2}
                        style={isDone && styles.doneTitle}
                    >
                        {title}
                    </AppText>
                    <AppText
                        variant="caption"
                        color="textSecondary"
                        numberOfLines={hasLargeText ? 2 : 1}
                    >
                        {isInProject ? (assigneeName ?? t('tasks.unassigned')) : task.projectName}
                    </AppText>
                    <View style={styles.facts}>
                        {dueDate !== null && (
                            <TaskFact
                                icon={isOverdue ? 'calendar-alert' : 'calendar-blank-outline'}
                                tone={isOverdue ? 'danger' : 'neutral'}
                                label={
                                    isOverdue && isInProject
                                        ? `${t('tasks.overdue')} · ${date}`
                                        : date
                                }
                            />
                        )}
                        <TaskFact
                            {...PRIORITY_APPEARANCE[priority]}
                            label={t(`tasks.priorities.${priority}`)}
                        />
                        {!isInProject && status !== 'todo' && (
                            <TaskFact
                                {...STATUS_APPEARANCE[status]}
                                label={t(`tasks.statuses.${status}`)}
                            />
                        )}
                    </View>
                </View>
                {isInProject && assigneeName !== null && <Avatar name={assigneeName} size={34} />}
            </Touchable>
        </View>
    );
}

export default memo(TaskListRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    link: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: 13,
        paddingRight: 14,
    },
    text: { flex: 1, gap: 1 },
    doneTitle: { textDecorationLine: 'line-through' },
    facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xs },
});
