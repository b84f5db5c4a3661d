import { projectCreationSchema } from '@noonbell/domain/schemas/tasks.js';
import { pickChangedFields } from '@noonbell/domain/tasks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import FormFooter from '../../components/common/FormFooter.js';
import FormTextField from '../../components/common/FormTextField.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import ChipField from '../../components/tasks/ChipField.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useCreateProjectMutation, useUpdateProjectMutation } from '../../store/tasks/tasks.api.js';
import { showToast } from '../../utils/toast.js';

/** Edits route.params.project, or creates a project without it. */
export default function ProjectFormScreen({ route }) {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const { teams } = useProfile();
    const [createProject] = useCreateProjectMutation();
    const [updateProject] = useUpdateProjectMutation();
    const project = route.params?.project;
    const mode = project ? 'editProject' : 'newProject';
    const [defaultValues] = useState(
        () => project ?? { id: generateUuid(), teamId: teams[0].id, name: '', description: '' },
    );

    async function saveProject(values) {
        const request = project
            ? updateProject({ id: project.id, ...pickChangedFields(project, values) })
            : createProject(values);
        await request.unwrap();
        showToast({ title: t(`tasks.${mode}.done`) });
        closeScreen();
    }

    const form = useSchemaForm({
        schema: projectCreationSchema,
        defaultValues,
        onSubmit: saveProject,
    });
    const teamOptions = teams.map(team => ({ value: team.id, label: team.name }));
    return (
        <ScreenLayout
            title={t(`tasks.${mode}.label`)}
            footer={<FormFooter form={form} submitLabel={t(`tasks.${mode}.submit`)} />}
        >
            <FormTextField form={form} name="name" label={t('tasks.projectName')} />
            <FormTextField
                form={form}
                name="description"
                label={t('tasks.description')}
                multiline
            />
            {!project && teams.length > 1 && (
                <ChipField
                    form={form}
                    name="teamId"
                    label={t('tasks.team')}
                    options={teamOptions}
                />
            )}
        </ScreenLayout>
    );
}
