import { create } from 'zustand';

/** Where a control was last tapped, for as long as another tap there would make a double tap. */
export const useLastTap = create<{ spot: { x: number; y: number } | null }>(() => ({ spot: null }));
