// Paths through every screen. A step presses the control whose accessible name contains `text`,
// which is a translation key or literal text; `screen` names what it opens.

const defineStep = role => (text, screen) => ({ role, text, screen });
const pressButton = defineStep('button');
const pressTab = defineStep('tab');
const pressRadio = defineStep('radio');
const pressCheckbox = defineStep('checkbox');
const BACK = pressButton('common.back');
const CLOSE = pressButton('common.close');

export const SIGNED_OUT_TOUR = [
    pressButton('auth.signIn', 'sign-in'),
    pressButton('auth.continueWithSso', 'sso'),
    BACK,
    pressButton('auth.forgotPassword', 'password-code'),
];

/** By feature, through the demo company. */
export const MANAGER_TOURS = {
    time: [
        pressTab('common.tabs.Home', 'home'),
        pressButton('attendance.title', 'attendance'),
        BACK,
        pressButton('notifications.title', 'notifications'),
        BACK,
        pressButton('history.thisWeek'),
        pressButton('common.previousWeek', 'history'),
        pressButton('history.myCorrections', 'corrections'),
        pressButton('common.status.approved', 'correction-detail'),
        pressButton('history.openDay', 'work-day'),
        pressButton('clock.requestCorrection', 'correction-form'),
    ],
    leave: [
        pressButton('approvals.title', 'approvals'),
        pressRadio('approvals.filter.corrections', 'approvals-corrections'),
        BACK,
        pressButton('common.links.TeamAbsences.subtitle', 'team-absences'),
        BACK,
        pressButton('common.links.Leave.subtitle', 'leave'),
        pressButton('common.status.pending', 'leave-detail'),
        pressButton('leave.cancel.action', 'leave-cancel'),
        pressButton('leave.cancel.keep'),
        BACK,
        pressButton('leave.newRequest', 'leave-form'),
    ],
    calendar: [
        pressTab('common.tabs.Calendar', 'calendar-week'),
        pressRadio('calendar.view.month', 'calendar-month'),
        pressRadio('calendar.view.day', 'calendar-day'),
        pressButton('calendar.seeAll', 'availability'),
        CLOSE,
        pressButton('calendar.add', 'calendar-add'),
        pressButton('calendar.copy.hint', 'copy-week'),
        pressButton('common.cancel'),
        pressButton('calendar.add'),
        pressButton('calendar.addShiftHint', 'shift-form'),
        pressButton('calendar.form.people', 'shift-people'),
        CLOSE,
        BACK,
        pressButton('calendar.add'),
        pressButton('calendar.addEventHint', 'event-form'),
    ],
    chat: [
        pressTab('common.tabs.Chat', 'chat-list'),
        pressButton('Front desk', 'conversation'),
        pressButton('chat.group.details', 'group-details'),
        pressButton('chat.group.rename', 'group-rename'),
        BACK,
        pressButton('chat.group.add', 'group-add'),
        BACK,
        BACK,
        BACK,
        pressButton('chat.new.title'),
        pressCheckbox('Amara'),
        pressCheckbox('Elena', 'conversation-form'),
        pressButton('3', 'group-form'),
    ],
    tasks: [
        pressTab('common.tabs.Tasks', 'my-tasks'),
        pressButton('tasks.priorities.high', 'task-detail'),
        pressButton('tasks.deleteTask.label', 'task-delete'),
        pressButton('common.cancel'),
        pressButton('tasks.editTask.label', 'task-form'),
        pressButton('tasks.assignee', 'task-assignee'),
        CLOSE,
        BACK,
        BACK,
        pressRadio('tasks.views.projects', 'projects'),
        pressButton('%', 'project-detail'),
        pressButton('tasks.byPerson', 'project-assignees'),
        CLOSE,
        pressButton('tasks.projectOptions', 'project-options'),
        CLOSE,
        BACK,
        pressButton('tasks.newProject.label', 'project-form'),
    ],
    account: [
        pressTab('common.tabs.Me', 'profile'),
        pressButton('common.links.Documents.subtitle', 'payslips'),
        pressButton('documents.payslip', 'viewer'),
        BACK,
        pressRadio('documents.views.company.label', 'documents'),
        BACK,
        pressButton('common.links.Settings.subtitle', 'settings'),
        pressButton('profile.settings.changePassword', 'change-password'),
    ],
};

const EMPTY_LISTS_TOUR = [
    pressTab('common.tabs.Home', 'home'),
    pressButton('notifications.title', 'notifications'),
    BACK,
    pressButton('history.thisWeek', 'history'),
    pressButton('history.myCorrections', 'corrections'),
    BACK,
    BACK,
    pressButton('common.links.TeamAbsences.subtitle', 'team-absences'),
    BACK,
    pressButton('common.links.Leave.subtitle', 'leave'),
    BACK,
    pressTab('common.tabs.Calendar', 'calendar-week'),
    pressRadio('calendar.view.month', 'calendar-month'),
    pressTab('common.tabs.Chat', 'chat-list'),
    pressTab('common.tabs.Tasks', 'my-tasks'),
    pressRadio('tasks.views.projects', 'projects'),
    pressTab('common.tabs.Me', 'profile'),
    pressButton('common.links.Documents.subtitle', 'payslips'),
    pressRadio('documents.views.company.label', 'documents'),
];

/** By role, through a company that has people and nothing else. */
export const EMPTY_COMPANY_TOURS = {
    employee: EMPTY_LISTS_TOUR,
    manager: [
        pressButton('attendance.title', 'attendance'),
        BACK,
        pressButton('approvals.title', 'approvals'),
        BACK,
        ...EMPTY_LISTS_TOUR,
    ],
};
