export default {
    state: { off: 'Fuera', working: 'Trabajando', on_break: 'En pausa' },
    action: {
        in: 'Fichar entrada',
        break_start: 'Hacer pausa',
        break_end: 'Reanudar',
        out: 'Fichar salida',
    },
    event: {
        in: 'Entrada',
        break_start: 'Inicio de pausa',
        break_end: 'Fin de pausa',
        out: 'Salida',
    },
    workedToday: 'Trabajado hoy: {{duration}}',
    notStarted: 'Hoy aún no has fichado',
    inAt: 'Entrada {{time}}',
    outAt: 'Salida {{time}}',
    breakSince: 'En pausa desde {{time}}',
    breakTotal: 'Pausa: {{minutes}} min',
    timeline: 'Fichajes de hoy',
    offline: 'Sin conexión',
    corrected: 'Corregido',
    clockSkew: 'Reloj del teléfono desfasado {{duration}}',
    queued_one: '{{count}} fichaje guardado en este teléfono, pendiente',
    queued_other: '{{count}} fichajes guardados en este teléfono, pendientes',
    offlineHint: 'Sin conexión. Puedes fichar igualmente.',
    companyTimezone: 'Horas en la zona de tu empresa ({{city}}).',
    notSaved: {
        title: 'No se ha guardado',
        message: 'El teléfono no pudo guardar el fichaje. Libera espacio y vuelve a tocar.',
    },
    location: {
        locating: 'buscando ubicación…',
        precise: 'ubicación guardada',
        approximate: 'ubicación aproximada',
        mocked: 'ubicación simulada',
        none: 'sin ubicación',
        accuracy: '±{{meters, number}}\u00a0m',
        reason: {
            denied: 'sin permiso',
            disabled: 'desactivada',
            timeout: 'tardó demasiado',
            interrupted: 'se cerró la app',
            unavailable: 'no disponible',
        },
        explanationTitle: '¿Añadir tu ubicación?',
        explanation:
            'Noonbell lee tu ubicación una sola vez, al fichar, y nunca en segundo plano. Solo la veis tú y tu responsable. Tu hora se registra en cualquier caso.',
    },
    missing: {
        title: 'Falta la salida',
        message:
            'Fichaste la entrada el {{date}} a las {{time}}. Ese tiempo no cuenta hasta que se corrija.',
    },
    forgot: {
        title: '¿Olvidaste fichar la salida?',
        message:
            'Fichaste la entrada hace {{duration}}. Si saliste antes, envía la hora a la que terminaste.',
        confirm: 'Sí, corregir la hora',
        clockOut: 'No, fichar la salida ahora',
    },
    requestCorrection: 'Pedir una corrección',
    correction: {
        waitingTitle: 'Pendiente de aprobación',
        waiting: 'Tus horas del {{date}} contarán cuando se apruebe tu corrección.',
        stillRunning:
            'Tu entrada sigue abierta hasta que se apruebe tu corrección del {{date}}. Para empezar antes, ficha la salida y la entrada, y envíala de nuevo.',
        outdatedTitle: 'Envía de nuevo tu corrección',
        outdated:
            'Has fichado después de enviar la del {{date}}, así que no se puede aprobar tal como está.',
        review: 'Revisar y enviar',
    },
    conflict: {
        entry: '{{action}}, {{date}} a las {{time}}: {{reason}}',
        dismiss: 'Descartar',
        dismissConfirm: 'Sí, descartar',
        dismissTitle: '¿Descartar sin corregir?',
        dismissMessage: 'Lo rechazado no contará en tus horas.',
        reason: {
            invalid_transition: 'tu estado ya había cambiado.',
            different_period: 'pertenece a otro periodo de trabajo.',
            period_expired: 'habían pasado más de 16 horas desde la entrada.',
            future_time: 'el reloj de este teléfono iba adelantado.',
            out_of_order: 'ya había un fichaje posterior.',
        },
    },
    errors: { invalid_clock_action: 'Fichaje no válido' },
};
