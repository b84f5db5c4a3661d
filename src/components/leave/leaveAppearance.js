export const APPEARANCE_BY_KIND = {
    vacation: { icon: 'beach', tone: 'leave' },
    personal: { icon: 'account-clock-outline', tone: 'brand' },
    sick: { icon: 'medical-bag', tone: 'schedule' },
};
