const PRELOAD_DELAY_MS = 1000;
const STAFF_ROUTE = /^\.\/(staff\/|\(tabs\)\/(today|catalogue|inbox))/;

// "lazy" gives each route its own chunk, and requires `asyncRoutes.web` in app.config.ts.
export const routeContext = require.context('../app', true, /\.tsx$/, 'lazy');

/** Lets a renter's screens open after the connection is lost. A failed load is retried on use. */
function preloadRenterRoutes(): void {
  const renterRoutes = routeContext.keys().filter((key) => !STAFF_ROUTE.test(key));
  void Promise.allSettled(renterRoutes.map((key) => routeContext<Promise<unknown>>(key)));
}

setTimeout(preloadRenterRoutes, PRELOAD_DELAY_MS);
