import type { walkIn as english } from '../en/walk-in';

export const walkIn: typeof english = {};
