export const getSessionRoom = sessionId => `session:${sessionId}`;
export const getEmployeeRoom = employeeId => `employee:${employeeId}`;
/** Joined only while the employee has the manager role. */
export const getManagerRoom = employeeId => `manager:${employeeId}`;
/** Joined by the members and the manager of the team. */
export const getTeamRoom = teamId => `team:${teamId}`;
export const getCompanyRoom = companyId => `company:${companyId}`;
export const getConversationRoom = conversationId => `conversation:${conversationId}`;
