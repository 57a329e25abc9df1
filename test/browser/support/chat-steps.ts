import type { Page } from '@playwright/test';

import { createTranslator } from '../../../mobile/src/locales';

export async function submitMessage(page: Page, text: string, t = createTranslator('en')) {
  await page.getByRole('textbox', { name: t('support.chat.message') }).fill(text);
  await page.getByRole('button', { name: t('support.chat.send'), exact: true }).click();
}

export function getChatText(page: Page, text: string | RegExp) {
  return page.getByTestId('message-list').getByText(text, { exact: true });
}
