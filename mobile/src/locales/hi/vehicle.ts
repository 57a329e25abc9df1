import type { vehicle as english } from '../en/vehicle';

export const vehicle: typeof english = {};
