import type { Role } from '@zoji/core';

const IN_APP_PATH = /^(\/[\w-]+)+$/;

/** `returnTo` comes from the URL, so anything but a path inside the app is ignored. */
export function getSignInDestination(returnTo: string | undefined, role: Role): string {
  const path = returnTo && IN_APP_PATH.test(returnTo) ? returnTo : '/';
  return role === 'staff' && !path.startsWith('/booking/') ? '/today' : path;
}
