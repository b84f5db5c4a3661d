import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import MyTaskList from '../../components/tasks/MyTaskList.js';
import ProjectList from '../../components/tasks/ProjectList.js';
import ChipGroup from '../../components/ui/ChipGroup.js';
import SegmentedControl from '../../components/ui/SegmentedControl.js';
import { useProfile } from '../../hooks/useProfile.js';

const VIEWS = {
    myTasks: { List: MyTaskList, filters: ['open', 'done'] },
    projects: { List: ProjectList, filters: ['active', 'archived'] },
};

const getDefaultSelection = view => ({ view, filter: VIEWS[view].filters[0] });

export default function TasksScreen({ navigation }) {
    const { t } = useTranslation();
    const { employee, isManager } = useProfile();
    const [{ view, filter }, setSelection] = useState(getDefaultSelection('myTasks'));
    const { List, filters } = VIEWS[view];

    const assignee = { id: employee.id, fullName: employee.fullName };
    const addAction =
        isManager && view === 'projects'
            ? {
                  label: t('tasks.newProject.label'),
                  onPress: () => navigation.navigate('ProjectForm'),
              }
            : {
                  label: t('tasks.newTask.label'),
                  onPress: () => navigation.navigate('TaskForm', { assignee }),
              };

    const header = (
        <>
            <SegmentedControl
                label={t('common.tabs.Tasks')}
                options={Object.keys(VIEWS).map(value => ({
                    value,
                    label: t(`tasks.views.${value}`),
                }))}
                value={view}
                onChange={value => setSelection(getDefaultSelection(value))}
            />
            <ChipGroup
                label={t('tasks.status')}
                options={filters.map(value => ({
                    value,
                    label: t(`tasks.filters.${value}.label`),
                }))}
                value={filter}
                onChange={value => setSelection({ view, filter: value })}
            />
        </>
    );

    return (
        <ScreenLayout
            title={t('common.tabs.Tasks')}
            actions={[{ icon: 'plus', ...addAction }]}
            isScrollable={false}
        >
            <List filter={filter} header={header} />
        </ScreenLayout>
    );
}
