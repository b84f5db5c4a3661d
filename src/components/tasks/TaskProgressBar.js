import { countTasks } from '@noonbell/domain/tasks.js';
import ProgressBar from '../ui/ProgressBar.js';

export default function TaskProgressBar({ taskCounts }) {
    const segments = [{ value: taskCounts.done, tone: 'success' }];
    return <ProgressBar segments={segments} total={countTasks(taskCounts)} />;
}
