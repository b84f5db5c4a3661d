// A tone has a `fill` for shapes, a `tint` for backgrounds and a `text` shade that reaches a
// contrast of 4.5:1 on both the tint and the surface. Fills must not be used for text.

export const lightColors = {
    page: '#F7F8FA',
    surface: '#FFFFFF',
    surfaceMuted: '#F3F4F6',
    surfaceRaised: '#FFFFFF',
    track: '#E9EBEF',
    border: '#E5E7EB',
    inputBorder: '#CBD0D9',
    text: '#111827',
    textSecondary: '#667080',
    link: '#4F46E5',
    action: '#4F46E5',
    onAction: '#FFFFFF',
    onActionMuted: '#E0E7FF',
    scrim: 'rgba(17, 24, 39, 0.45)',
    shadow: 'rgba(17, 24, 39, 0.08)',
};

export const lightTones = {
    brand: { fill: '#6366F1', tint: '#EEF2FF', text: '#4F46E5' },
    success: { fill: '#10B981', tint: '#D1FAE5', text: '#0B7D57' },
    warning: { fill: '#F59E0B', tint: '#FEF3C7', text: '#9A6306' },
    danger: { fill: '#EF4444', tint: '#FEE2E2', text: '#D11212' },
    leave: { fill: '#8B5CF6', tint: '#F3E8FF', text: '#7943F5' },
    schedule: { fill: '#2196F3', tint: '#E3F2FD', text: '#0A6FC0' },
    neutral: { fill: '#9CA3AF', tint: '#F3F4F6', text: '#5B6472' },
};

export const darkColors = {
    page: '#0D1017',
    surface: '#171B26',
    surfaceMuted: '#222736',
    surfaceRaised: '#353C52',
    track: '#222736',
    border: '#2A3040',
    inputBorder: '#454D63',
    text: '#F3F4F6',
    textSecondary: '#A3ABBA',
    link: '#A5B4FC',
    action: '#5B54EC',
    onAction: '#FFFFFF',
    onActionMuted: '#EEF2FF',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.4)',
};

export const darkTones = {
    brand: { fill: '#818CF8', tint: '#25284D', text: '#A5B4FC' },
    success: { fill: '#10B981', tint: '#11352C', text: '#6EE7B7' },
    warning: { fill: '#F59E0B', tint: '#3A2D12', text: '#FCD34D' },
    danger: { fill: '#EF4444', tint: '#411C22', text: '#FCA5A5' },
    leave: { fill: '#A78BFA', tint: '#2F2350', text: '#C4B5FD' },
    schedule: { fill: '#42A5F5', tint: '#132E47', text: '#90CAF9' },
    neutral: { fill: '#6B7280', tint: '#222736', text: '#B4BBC8' },
};
