import { chatSlice } from './chat.slice.js';

export const chatFeature = { slices: [chatSlice], registerEffects: () => {} };
