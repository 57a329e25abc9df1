import type { Role } from '@zoji/core';
import type { Href } from 'expo-router';

const IN_APP_PATH = /^(\/[\w-]+)+$/;

/** `returnTo` comes from the URL, so anything but a path inside the app is ignored. */
export function getSignInDestination(returnTo: string | undefined, role: Role): Href {
  const path = returnTo && IN_APP_PATH.test(returnTo) ? returnTo : '/';
  // A path that matches no route opens the not-found screen.
  return role === 'staff' && !path.startsWith('/booking/') ? '/today' : (path as Href);
}
