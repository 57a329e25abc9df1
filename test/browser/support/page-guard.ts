import type { BrowserContext } from '@playwright/test';

export interface PageGuard {
  /** Accepts the console error that Chromium logs for each response with one of these statuses. */
  allowHttpStatus(...statuses: number[]): void;
  allowConsoleError(pattern: RegExp): void;
  listViolations(): string[];
}

/** Records console errors, uncaught exceptions and requests to any origin but `serverUrl`. */
export function createPageGuard(context: BrowserContext, serverUrl: string): PageGuard {
  const allowedPatterns: RegExp[] = [];
  const consoleErrors: string[] = [];
  const violations: string[] = [];

  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    consoleErrors.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('weberror', (webError) => {
    violations.push(`Page error: ${webError.error().stack ?? webError.error().message}`);
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== serverUrl) {
      violations.push(`Request to another host: ${url.href}`);
    }
  });

  return {
    allowHttpStatus(...statuses) {
      allowedPatterns.push(new RegExp(`responded with a status of (${statuses.join('|')}) `));
    },
    allowConsoleError(pattern) {
      allowedPatterns.push(pattern);
    },
    listViolations: () => [
      ...violations,
      ...consoleErrors.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
    ],
  };
}
