import { test } from './fixtures';

/**
 * Returns a `test` whose server and empty database no other file uses. Playwright starts a new
 * worker for each distinct set of worker fixtures.
 */
export function createDedicatedServerTest(name: string) {
  return test.extend<object, Record<string, boolean>>({
    [name]: [true, { scope: 'worker', auto: true }],
  });
}
