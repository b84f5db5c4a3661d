import { toZonedDate } from '@noonbell/domain/dates.js';
import { TASK_STATUSES, isTaskOverdue } from '@noonbell/domain/tasks.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTaskPermissions } from '../../hooks/tasks/useTaskPermissions.js';
import { useTaskStatus } from '../../hooks/tasks/useTaskStatus.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import StatusPill from '../ui/StatusPill.js';
import AssigneeAvatar from './AssigneeAvatar.js';
import ProjectTile from './ProjectTile.js';
import { PRIORITY_APPEARANCE, STATUS_APPEARANCE } from './taskAppearance.js';

export default function TaskSummary({ task }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timezone } = useProfile().company;
    const today = useToday();
    const { formatDate, formatRelativeDate } = useFormat();
    const { canChangeStatus, canOpenProject } = useTaskPermissions(task);
    const [status, setStatus] = useTaskStatus(task);
    const { dueDate, priority, assigneeName, projectName } = task;
    const statusOptions = TASK_STATUSES.map(value => ({
        value,
        label: t(`tasks.statuses.${value}`),
    }));
    const createdDate = formatDate(toZonedDate(task.createdAt, timezone), 'dayMonthYearShort');
    const openProjectDetail = () =>
        navigation.navigate('ProjectDetail', { id: task.projectId }, { pop: true });
    return (
        <>
            {task.projectArchived && (
                <Banner icon="archive-outline" message={t('tasks.archivedNote')} />
            )}
            <Card>
                <View style={styles.pills}>
                    <StatusPill
                        {...PRIORITY_APPEARANCE[priority]}
                        label={t(`tasks.priorityPills.${priority}`)}
                    />
                    {!canChangeStatus && (
                        <StatusPill
                            {...STATUS_APPEARANCE[status]}
                            label={t(`tasks.statuses.${status}`)}
                        />
                    )}
                </View>
                <AppText variant="title" selectable>
                    {task.title}
                </AppText>
                {task.description !== '' && <AppText selectable>{task.description}</AppText>}
                <AppText variant="caption" color="textSecondary">
                    {t('tasks.createdBy', { name: task.creatorName, date: createdDate })}
                </AppText>
                {canChangeStatus && (
                    <SegmentedControl
                        label={t('tasks.status')}
                        options={statusOptions}
                        value={status}
                        onChange={setStatus}
                    />
                )}
            </Card>
            <ListGroup>
                <ListRow
                    leading={<AssigneeAvatar name={assigneeName} />}
                    title={assigneeName ?? t('tasks.unassigned')}
                    subtitle={t('tasks.assignee')}
                />
                <ListRow
                    icon="calendar-blank-outline"
                    tone="schedule"
                    title={dueDate ? formatRelativeDate(dueDate) : t('tasks.dueGroups.undated')}
                    subtitle={t('tasks.dueDate')}
                    trailing={
                        isTaskOverdue({ status, dueDate }, today) && (
                            <StatusPill tone="danger" label={t('tasks.overdue')} />
                        )
                    }
                />
                <ListRow
                    leading={
                        <ProjectTile
                            project={{ name: projectName, archived: task.projectArchived }}
                        />
                    }
                    title={projectName}
                    subtitle={t('tasks.project')}
                    onPress={canOpenProject ? openProjectDetail : undefined}
                />
            </ListGroup>
        </>
    );
}

const styles = StyleSheet.create({
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
