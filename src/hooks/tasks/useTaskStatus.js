import { useDispatch, useSelector } from 'react-redux';
import { selectTaskStatus } from '../../store/tasks/statusChanges.slice.js';
import { changeTaskStatus } from '../../store/tasks/tasks.thunks.js';
import { showErrorToast } from '../../utils/toast.js';

/** Returns [status, setStatus]. status includes a change that the server has not confirmed yet. */
export function useTaskStatus(task) {
    const dispatch = useDispatch();
    const status = useSelector(state => selectTaskStatus(state, task));
    const setStatus = newStatus =>
        dispatch(changeTaskStatus(task.id, newStatus)).catch(showErrorToast);
    return [status, setStatus];
}
