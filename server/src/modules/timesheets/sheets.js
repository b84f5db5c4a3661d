const PERSON_COLUMNS = [
    { key: 'fullName', header: 'Name' },
    { key: 'email', header: 'Email' },
    { key: 'teamName', header: 'Team' },
];
const DATE_COLUMN = { key: 'date', header: 'Date', type: 'date' };
const MINUTE_COLUMNS = [
    { key: 'workedMin', header: 'Worked minutes' },
    { key: 'breakMin', header: 'Break minutes' },
    { key: 'overtimeMin', header: 'Overtime minutes' },
];
const LEAVE_DAYS_COLUMN = { key: 'leaveDays', header: 'Leave days' };
const STATUS_COLUMN = { key: 'status', header: 'Status' };

const COLUMNS_BY_SHEET = {
    Days: [
        DATE_COLUMN,
        { key: 'firstIn', header: 'First in' },
        { key: 'lastOut', header: 'Last out' },
        ...MINUTE_COLUMNS,
        LEAVE_DAYS_COLUMN,
        { key: 'leaveType', header: 'Leave type' },
        STATUS_COLUMN,
    ],
    Totals: [
        { key: 'active', header: 'Active' },
        { key: 'workedDayCount', header: 'Days worked' },
        ...MINUTE_COLUMNS,
        { key: 'workedHours', header: 'Worked hours', format: '0.00' },
        { key: 'overtimeHours', header: 'Overtime hours', format: '0.00' },
        LEAVE_DAYS_COLUMN,
        { key: 'unresolvedDayCount', header: 'Unresolved days' },
    ],
    Weeks: [
        { key: 'week', header: 'Week' },
        { key: 'weekStart', header: 'Monday', type: 'date' },
        { key: 'contractMin', header: 'Contract minutes' },
        ...MINUTE_COLUMNS,
        { key: 'monthOvertimeMin', header: 'Overtime minutes in this month' },
    ],
    Corrections: [
        DATE_COLUMN,
        STATUS_COLUMN,
        { key: 'recorded', header: 'Recorded' },
        { key: 'proposed', header: 'Proposed' },
        { key: 'reason', header: 'Reason' },
        { key: 'requestedAt', header: 'Requested at' },
        { key: 'decidedByName', header: 'Decided by' },
        { key: 'decidedAt', header: 'Decided at' },
        { key: 'decisionReason', header: 'Decision reason' },
    ],
    Unresolved: [DATE_COLUMN, { key: 'problem', header: 'Problem' }],
};

/** Returns the sheets of a timesheet, in the shape that writeTable takes, without rows. */
export function createEmptySheets() {
    return Object.entries(COLUMNS_BY_SHEET).map(([name, columns]) => ({
        name,
        columns: [...PERSON_COLUMNS, ...columns],
        rows: [],
    }));
}
