import { randomUUID } from 'node:crypto';

import { type RouteDefinition, routes } from '@zoji/core/contract';

export function listRouteKeys(isIncluded: (route: RouteDefinition) => unknown = () => true) {
  return Object.keys(routes).filter((key) => isIncluded(routes[key]));
}

/** Starts a request to the route "METHOD /path". */
export function requestRoute(client, key: string, id: string = randomUUID()) {
  const [method, path] = key.split(' ');
  return client[method.toLowerCase()](path.replace(':id', encodeURIComponent(id.toWellFormed())));
}
