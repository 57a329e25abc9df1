import type { Page } from '@playwright/test';

export function chooseOption(page: Page, group: string, option: string) {
  return page.getByRole('radiogroup', { name: group }).getByRole('radio', { name: option }).click();
}

/** Makes every required choice on the English pickup form. */
export async function fillPickupForm(page: Page) {
  await chooseOption(page, 'Licence seen', 'Geared (MCWG)');
  await chooseOption(page, 'Photo ID seen', 'Passport');
  await chooseOption(page, 'Balance paid by', 'UPI');
  await chooseOption(page, 'Deposit paid by', 'Cash');
}
