export default {
    title: 'Notificaciones',
    unread: 'Sin leer',
    unreadCount: '{{count}} sin leer',
    markAllRead: 'Marcar todo como leído',
    emptyTitle: 'Aún no tienes notificaciones',
    emptyMessage:
        'Aquí verás las tareas nuevas, las respuestas a tus solicitudes, los mensajes y los cambios de horario.',
    categories: {
        message: { title: 'Mensajes', description: 'Chats directos y de grupo' },
        task: { title: 'Tareas', description: 'Asignaciones y comentarios' },
        leave: { title: 'Ausencias', description: 'Ausencias y correcciones, también por correo' },
        schedule: { title: 'Horario', description: 'Turnos y eventos, también por correo' },
    },
};
