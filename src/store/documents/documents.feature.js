export const documentsFeature = { slices: [], registerEffects: () => {} };
