export default {
    title: 'Notifications',
    unread: 'Unread',
    unreadCount: '{{count}} unread',
    markAllRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'New tasks, leave decisions, messages and schedule changes will appear here.',
    categories: {
        message: { title: 'Messages', description: 'Direct and group chats' },
        task: { title: 'Tasks', description: 'Assignments and comments' },
        leave: { title: 'Leave', description: 'Leave and time corrections, also by email' },
        schedule: { title: 'Schedule', description: 'Shifts and team events, also by email' },
    },
};
