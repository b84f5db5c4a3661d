import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import AssigneeProgressSheet from './AssigneeProgressSheet.js';
import { describeProgress } from './describeProgress.js';
import ProjectTile from './ProjectTile.js';
import TaskProgressBar from './TaskProgressBar.js';

export default function ProjectSummary({ project }) {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { percentText, countText } = describeProgress(project.taskCounts, t);
    return (
        <Card>
            <View style={styles.heading}>
                <ProjectTile project={project} />
                <AppText variant="title" style={styles.name}>
                    {project.name}
                </AppText>
            </View>
            {project.description !== '' && (
                <AppText color="textSecondary" selectable>
                    {project.description}
                </AppText>
            )}
            {percentText !== null && (
                <>
                    <View style={styles.progress}>
                        <View accessible>
                            <AppText variant="display" isTabular>
                                {percentText}
                            </AppText>
                            <AppText variant="caption" color="textSecondary">
                                {countText}
                            </AppText>
                        </View>
                        <Button
                            variant="tonal"
                            icon="account-multiple-outline"
                            label={t('tasks.byPerson')}
                            onPress={() => setIsSheetOpen(true)}
                        />
                    </View>
                    <TaskProgressBar taskCounts={project.taskCounts} />
                </>
            )}
            {isSheetOpen && (
                <AssigneeProgressSheet
                    projectId={project.id}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    name: { flex: 1 },
    progress: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
});
