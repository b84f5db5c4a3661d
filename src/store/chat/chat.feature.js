export const chatFeature = { slices: [], registerEffects: () => {} };
