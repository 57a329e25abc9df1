import { expect, type Page } from '@playwright/test';

import { createTranslator, type Translate } from '../../../mobile/src/locales';

const MAX_MONTH_PAGES = 13;

/** Drives Browse, Vehicle detail, Gear and Quote. Earlier screens stay mounted, but hidden. */
export function createBookingFlow(page: Page, t: Translate = createTranslator('en')) {
  const getText = (text: string | RegExp) => page.getByText(text).filter({ visible: true });
  const getTestId = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getDay = (date: string) => getTestId(`day-${date}`);
  const getHandover = (kind: 'pickup' | 'return') =>
    getButton(new RegExp(`^${t(`common.${kind}`)},`));

  /** Pages forward to the month of `date`. */
  async function showDay(date: string) {
    const nextMonthButton = getButton(t('vehicle.calendar.nextMonth'));
    await expect(nextMonthButton).toBeVisible();
    for (let pageCount = 0; pageCount < MAX_MONTH_PAGES; pageCount += 1) {
      if (await getDay(date).isVisible()) return;
      await nextMonthButton.click();
    }
  }

  async function selectDays(...dates: string[]) {
    for (const date of dates) {
      await showDay(date);
      await getDay(date).click();
    }
  }

  async function selectTime(kind: 'pickup' | 'return', time: string) {
    await getHandover(kind).click();
    await page.getByRole('radio', { name: time }).click();
  }

  async function filterByDates(pickupDate: string, returnDate: string) {
    await getTestId('dates-filter').click();
    await selectDays(pickupDate, returnDate);
    await getButton(t('browse.dates.apply')).click();
  }

  /** The legend appears once availability, and with it the server's time, has arrived. */
  async function waitForCalendar() {
    await expect(getText(t('vehicle.calendar.status.blocked'))).toBeVisible();
  }

  /** From Vehicle detail to Gear. */
  async function openGear(pickupDate: string, returnDate: string) {
    await waitForCalendar();
    await selectDays(pickupDate, returnDate);
    await getButton(t('vehicle.addGear')).click();
  }

  async function addGear(...names: string[]) {
    for (const name of names) await getButton(t('common.stepper.increase', { name })).click();
  }

  /** From Vehicle detail to Quote. */
  async function openQuote(pickupDate: string, returnDate: string, gearNames: string[] = []) {
    await openGear(pickupDate, returnDate);
    await addGear(...gearNames);
    const quoteResponse = page.waitForResponse('**/quotes');
    await getButton(t('common.continue')).click();
    await quoteResponse;
  }

  async function checkRequirements() {
    const checkboxes = page.getByRole('checkbox');
    await expect(checkboxes).toHaveCount(3);
    for (const checkbox of await checkboxes.all()) await checkbox.check();
  }

  async function bookQuote() {
    await checkRequirements();
    await getButton(t('quote.book')).click();
  }

  return {
    getText,
    getTestId,
    getButton,
    getDay,
    getHandover,
    getCard: (model: string) => getTestId('vehicle-card').filter({ hasText: model }),
    showDay,
    selectDays,
    selectTime,
    filterByDates,
    waitForCalendar,
    openGear,
    addGear,
    openQuote,
    checkRequirements,
    bookQuote,
  };
}

export type BookingFlow = ReturnType<typeof createBookingFlow>;
