import type { Page } from '@playwright/test';

import { createTranslator } from '../../../mobile/src/locales';
import type { PaymentResult } from '../../../mobile/src/services/payment-gateway';

const ENGLISH = createTranslator('en');
const RESULT_ORDER: PaymentResult[] = ['paid', 'failed', 'unknown'];

export async function submitPhone(page: Page, phone: string, t = ENGLISH) {
  await page.getByLabel(t('auth.phone.label')).fill(phone);
  await page.getByRole('button', { name: t('auth.phone.submit') }).click();
}

/** Returns the code as a developer would read it: from the on-screen SMS. */
export async function requestCode(page: Page, phone: string, t = ENGLISH) {
  await submitPhone(page, phone, t);
  return /\d{6}/.exec(await page.getByTestId('test-sms').innerText())![0];
}

export function enterCode(page: Page, code: string, t = ENGLISH) {
  return page.getByLabel(t('auth.code.label')).fill(code);
}

export function getWrongCode(code: string) {
  return code === '481516' ? '234200' : '481516';
}

export async function signIn(page: Page, phone: string, t = ENGLISH) {
  await enterCode(page, await requestCode(page, phone, t), t);
}

export async function submitProfile(page: Page, name: string, dateOfBirth: string) {
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('Date of birth').fill(dateOfBirth);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Finds the test sheet's controls by position and amount, so that it works in both languages. */
export async function finishPayment(page: Page, result: PaymentResult) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('tab').nth(RESULT_ORDER.indexOf(result)).click();
  await sheet.getByRole('button', { name: /₹/ }).click();
}

/** Makes the test sheet report its result without telling the provider. */
export function detachSheetFromProvider(page: Page) {
  return page.route('**/dev/payments/*', (route) => route.fulfill({ json: {} }));
}
