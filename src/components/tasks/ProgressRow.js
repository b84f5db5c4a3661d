import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import ListRow from '../ui/ListRow.js';
import { describeProgress } from './describeProgress.js';
import TaskProgressBar from './TaskProgressBar.js';

/** A ListRow for a project or an assignee, with the percentage and the bar of taskCounts. */
export default function ProgressRow({ taskCounts, note, ...rowProps }) {
    const { t } = useTranslation();
    const { percentText, countText } = describeProgress(taskCounts, t);
    const hasTasks = percentText !== null;
    return (
        <>
            <ListRow
                subtitle={note ? `${countText} · ${note}` : countText}
                trailing={
                    hasTasks && (
                        <AppText variant="section" isTabular>
                            {percentText}
                        </AppText>
                    )
                }
                {...rowProps}
            />
            {hasTasks && (
                <View style={styles.bar}>
                    <TaskProgressBar taskCounts={taskCounts} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: 14, paddingBottom: spacing.lg },
});
