// The people of the demo company, all invented. `key` is also the local part of the email address.

const SHIFTS = {
    opening: { label: 'Opening', startTime: '07:30', endTime: '15:30' },
    day: { label: 'Day', startTime: '09:00', endTime: '17:30' },
    evening: { label: 'Evening', startTime: '14:00', endTime: '22:00' },
    night: { label: 'Night desk', startTime: '22:00', endTime: '06:00' },
    rooms: { label: 'Rooms', startTime: '08:00', endTime: '14:00' },
};
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEDNESDAY_TO_SUNDAY = [3, 4, 5, 6, 7];

export const COMPANY_NAME = 'Hotel Miramar';

export const TEAMS = [
    { name: 'Front desk', department: 'Guest services', managerKey: 'nora' },
    { name: 'Operations', department: 'Operations', managerKey: 'elena' },
];

// Managers come before the people who report to them.
export const ROSTER = [
    ['elena', 'Elena Marchetti', 'General manager', 'Operations', null, 40, 'day'],
    ['nora', 'Nora Castell', 'Front desk manager', 'Front desk', 'elena', 40, 'day'],
    ['amara', 'Amara Koné', 'Receptionist', 'Front desk', 'nora', 40, 'day'],
    ['jonas', 'Jonas Lind', 'Reservations agent', 'Front desk', 'nora', 40, 'day'],
    ['mei', 'Mei Sato', 'Receptionist', 'Front desk', 'nora', 37.5, 'opening'],
    ['omar', 'Omar Haddad', 'Concierge', 'Front desk', 'nora', 37.5, 'opening', true],
    ['ines', 'Inés Prado', 'Guest relations', 'Front desk', 'nora', 40, 'day'],
    ['tomas', 'Tomás Beltrán', 'Porter', 'Front desk', 'nora', 37.5, 'evening', true],
    ['rafa', 'Rafa Duarte', 'Receptionist', 'Front desk', 'nora', 37.5, 'evening'],
    ['lena', 'Lena Vogt', 'Concierge', 'Front desk', 'nora', 37.5, 'evening', true],
    ['sam', 'Sam Okafor', 'Night auditor', 'Front desk', 'nora', 37.5, 'night', true],
    ['pau', 'Pau Costa', 'Maintenance technician', 'Operations', 'elena', 37.5, 'opening'],
    ['ioana', 'Ioana Petrescu', 'Head housekeeper', 'Operations', 'elena', 37.5, 'opening'],
    ['yusuf', 'Yusuf Demir', 'Room attendant', 'Operations', 'elena', 30, 'rooms', true],
].map(([key, fullName, jobTitle, teamName, managerKey, hoursPerWeek, shiftKey, worksWeekends]) => ({
    key,
    fullName,
    jobTitle,
    teamName,
    managerKey,
    hoursPerWeek,
    shift: SHIFTS[shiftKey],
    weekdays: worksWeekends ? WEDNESDAY_TO_SUNDAY : MONDAY_TO_FRIDAY,
}));
