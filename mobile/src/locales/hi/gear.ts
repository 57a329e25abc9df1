import type { gear as english } from '../en/gear';

export const gear: typeof english = {};
