import {create} from 'zustand';

/** Why the screen may sleep although `keepAwake` holds it: 'untilTouched', 'refused', or null if it will not. */
export const useSleepRisk = create(() => null);
