import { taskCreationSchema } from '@noonbell/domain/schemas/tasks.js';
import { pickChangedFields } from '@noonbell/domain/tasks.js';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useCreateTaskMutation, useUpdateTaskMutation } from '../../store/tasks/tasks.api.js';
import { useSchemaForm } from '../useSchemaForm.js';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function getInitialSelection({ task, project = null, assignee = null }) {
    if (!task) {
        return { project, assignee };
    }
    return {
        project: { id: task.projectId, name: task.projectName, teamId: task.teamId },
        assignee: task.assigneeId && { id: task.assigneeId, fullName: task.assigneeName },
    };
}

function buildNewTask({ project, assignee }) {
    return {
        id: generateUuid(),
        projectId: project?.id ?? null,
        assigneeId: assignee?.id ?? null,
        title: '',
        description: '',
        priority: 'medium',
        dueDate: null,
    };
}

/**
 * The form that edits params.task, or creates a task with the optional params.project and
 * params.assignee. `project` and `assignee` are the selected records, which the pickers display.
 */
export function useTaskForm(params, onSaved) {
    const { task } = params;
    const [createTask] = useCreateTaskMutation();
    const [updateTask] = useUpdateTaskMutation();
    const [selection, setSelection] = useState(() => getInitialSelection(params));
    const [defaultValues] = useState(() => task ?? buildNewTask(selection));

    async function saveTask(values) {
        // Sending only the changed fields keeps a colleague's concurrent edit of the others.
        const request = task
            ? updateTask({ id: task.id, ...pickChangedFields(task, values) })
            : createTask(values);
        await request.unwrap();
        onSaved();
    }

    const form = useSchemaForm({ schema: taskCreationSchema, defaultValues, onSubmit: saveTask });

    function setProject(project) {
        setSelection({ ...selection, project });
        form.setValue('projectId', project.id, SET_VALUE_OPTIONS);
    }

    function setAssignee(assignee) {
        setSelection({ ...selection, assignee });
        form.setValue('assigneeId', assignee?.id ?? null, SET_VALUE_OPTIONS);
    }

    return { form, ...selection, setProject, setAssignee };
}
