import { expect, type Page } from '@playwright/test';

import type { Translate } from '../../../mobile/src/locales';

const SCROLL_STEP_PX = 600;

/** Drives the change and walk-in screens. */
export function createChangeFlow(page: Page, t: Translate) {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const selectDay = (date: string) => page.getByTestId(`day-${date}`).click();
  const openTab = (name: string) => page.getByRole('tab', { name, exact: true }).click();
  const vehicleOptions = page.getByRole('radio').filter({ hasText: '₹' });

  return {
    pressButton,
    selectDay,
    openTab,
    vehicleOptions,
    openReview: () => pressButton(t('changes.review')),
    confirmChange: () => pressButton(t('changes.confirm')),
    goToNextStep: () => pressButton(t('common.continue')),

    async selectReturnOnly(date: string) {
      await page.getByRole('checkbox', { name: t('changes.keepPickup') }).click();
      await selectDay(date);
    },

    /** The list is virtualized, so it is scrolled until the option exists. */
    async selectVehicle(modelOrPlate: string) {
      const option = vehicleOptions.filter({ hasText: modelOrPlate });
      await vehicleOptions.first().hover();
      await expect(async () => {
        if (!(await option.isVisible())) await page.mouse.wheel(0, SCROLL_STEP_PX);
        await expect(option).toBeVisible({ timeout: 200 });
      }).toPass({ intervals: [0] });
      await option.click();
    },

    async fillRenter({ phone = '+44 20 7946 0958', dateOfBirth = '15011990' } = {}) {
      await page.getByLabel(t('walkIn.name')).fill('Sample renter W');
      await page.getByLabel(t('walkIn.phone')).fill(phone);
      await page.getByLabel(t('walkIn.dateOfBirth')).fill(dateOfBirth);
    },
  };
}
