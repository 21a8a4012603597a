import { Easing } from 'react-native-reanimated';

// Reanimated skips these animations when the system's Reduce Motion setting is on.
export const SLIDE_TIMING = { duration: 260, easing: Easing.bezier(0.32, 0.72, 0, 1) };
export const FADE_TIMING = { duration: 150 };
