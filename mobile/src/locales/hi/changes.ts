import type { changes as english } from '../en/changes';

export const changes: typeof english = {};
