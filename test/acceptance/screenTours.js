// Paths through every screen of the demo company. A step presses the control whose accessible name
// contains `text`, which is a translation key or literal text; `screen` names what it opens.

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
        pressButton('calendar.addShiftHint', 'shift-form'),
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
        pressButton('tasks.editTask.label', 'task-form'),
        BACK,
        BACK,
        pressRadio('tasks.views.projects', 'projects'),
        pressButton('%', 'project-detail'),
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
