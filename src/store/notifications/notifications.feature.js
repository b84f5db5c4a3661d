export const notificationsFeature = { slices: [], registerEffects: () => {} };
