import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import MyTaskList from '../../components/tasks/MyTaskList.js';
import ProjectList from '../../components/tasks/ProjectList.js';
import SegmentedControl from '../../components/ui/SegmentedControl.js';
import { useProfile } from '../../hooks/useProfile.js';

const LISTS_BY_VIEW = { myTasks: MyTaskList, projects: ProjectList };

export default function TasksScreen({ navigation }) {
    const { t } = useTranslation();
    const { employee, isManager } = useProfile();
    const [view, setView] = useState('myTasks');
    const List = LISTS_BY_VIEW[view];
    const options = Object.keys(LISTS_BY_VIEW).map(value => ({
        value,
        label: t(`tasks.views.${value}`),
    }));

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

    return (
        <ScreenLayout
            title={t('common.tabs.Tasks')}
            actions={[{ icon: 'plus', ...addAction }]}
            isScrollable={false}
        >
            <List
                header={
                    <SegmentedControl
                        label={t('common.tabs.Tasks')}
                        options={options}
                        value={view}
                        onChange={setView}
                    />
                }
            />
        </ScreenLayout>
    );
}
