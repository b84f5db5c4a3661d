import { TASK_PRIORITIES } from '@noonbell/domain/tasks.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/common/DateTimeField.js';
import FormFooter from '../../components/common/FormFooter.js';
import FormTextField from '../../components/common/FormTextField.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import AssigneeField from '../../components/tasks/AssigneeField.js';
import ChipField from '../../components/tasks/ChipField.js';
import ProjectField from '../../components/tasks/ProjectField.js';
import { PRIORITY_APPEARANCE } from '../../components/tasks/taskAppearance.js';
import { useTaskForm } from '../../hooks/tasks/useTaskForm.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useProfile } from '../../hooks/useProfile.js';
import { showToast } from '../../utils/toast.js';

/** route.params are those of useTaskForm. */
export default function TaskFormScreen({ route }) {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const { employee } = useProfile();
    const mode = route.params.task ? 'editTask' : 'newTask';

    function handleSaved() {
        showToast({ title: t(`tasks.${mode}.done`) });
        closeScreen();
    }

    const { form, project, assignee, setProject, setAssignee } = useTaskForm(
        route.params,
        handleSaved,
    );
    const dueDate = useController({ control: form.control, name: 'dueDate' });
    const priorityOptions = TASK_PRIORITIES.map(value => ({
        value,
        label: t(`tasks.priorities.${value}`),
        tone: PRIORITY_APPEARANCE[value].tone,
    }));

    return (
        <ScreenLayout
            title={t(`tasks.${mode}.label`)}
            footer={<FormFooter form={form} submitLabel={t(`tasks.${mode}.submit`)} />}
        >
            <FormTextField
                form={form}
                name="title"
                label={t('tasks.taskTitle')}
                placeholder={t('tasks.taskTitlePlaceholder')}
            />
            <FormTextField
                form={form}
                name="description"
                label={t('tasks.description')}
                multiline
            />
            <ProjectField
                value={project}
                error={form.formState.errors.projectId?.message}
                onChange={setProject}
            />
            <AssigneeField
                teamId={project?.teamId ?? employee.teamId}
                value={assignee}
                onChange={setAssignee}
            />
            <ChipField
                form={form}
                name="priority"
                label={t('tasks.priority')}
                options={priorityOptions}
            />
            <DateTimeField
                label={t('tasks.dueDate')}
                placeholder={t('tasks.dueGroups.undated')}
                value={dueDate.field.value}
                error={dueDate.fieldState.error?.message}
                onChange={dueDate.field.onChange}
                onClear={() => dueDate.field.onChange(null)}
            />
        </ScreenLayout>
    );
}
