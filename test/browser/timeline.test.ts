import { randomInt } from 'node:crypto';

import { createBusyFleet } from '../support/timeline-scenario';
import { expect, test } from './support/fixtures';
import { getButton } from './support/staff-forms';

test.describe('with a busy fleet', () => {
  let fleet: Awaited<ReturnType<typeof createBusyFleet>>;

  test.beforeEach(async ({ page, hub, openApp }) => {
    const model = `T${randomInt(100_000, 1_000_000)}`;
    fleet = await createBusyFleet(hub, model);
    await openApp('/staff/timeline', { session: fleet.staff });
    await getButton(page, 'Find a vehicle').click();
    await page.getByRole('searchbox').fill(model);
  });

  test('each entry is named by its state and has a 44-point target', async ({ page }) => {
    for (const name of [
      /Overdue, Sample renter A, 7–10 Jun/,
      /On the road, Sample renter B, 7–12 Jun/,
      /Returned, Sample renter C, 7–9 Jun/,
      /Booked, Sample renter D, 10–13 Jun/,
      /On hold, Sample renter F, 11–13 Jun/,
      /Blocked, New tyres, 11–12 Jun/,
    ]) {
      const { width, height } = (await getButton(page, name).boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
  });

  test('a ride opens its booking', async ({ page }) => {
    await getButton(page, /Sample renter E/).click();
    await expect(page).toHaveURL(`/app/staff/booking/${fleet.confirmed.id}`);
  });

  test('a gap opens a walk-in for its vehicle and day', async ({ page }) => {
    await getButton(page, /5, Friday 14 June/).click();
    await getButton(page, 'Book from this day').click();
    await expect(page).toHaveURL(
      `/app/staff/walk-in?vehicleId=${fleet.vehicles[4].id}&date=2030-06-14`,
    );
  });

  test('a gap within a service buffer says so', async ({ page }) => {
    await getButton(page, /Later days/).click();
    await getButton(page, /3, Tuesday 18 June/).click();
    await expect(page.getByText('Part of this day is kept for service')).toBeVisible();
  });

  test('a blocked gap shows after going back', async ({ page }) => {
    await getButton(page, /5, Friday 14 June/).click();
    await getButton(page, 'Block from this day').click();
    await getButton(page, 'Repair').click();
    await getButton(page, 'Block 14 Jun').click();
    await expect(getButton(page, 'Unblock 14 Jun')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /Blocked, Repair, 14 Jun/)).toBeVisible();
  });

  test('the next page shows without waiting for the server', async ({ page, network }) => {
    await expect(getButton(page, /Sample renter A/)).toBeVisible();
    await network.stallApi(/timeline/);
    await getButton(page, 'Later days').click();
    await expect(getButton(page, /^15–20 Jun/)).toBeVisible();
    await expect(getButton(page, /Sample renter/)).toHaveAccessibleName(/Sample renter E/);
  });
});

test('500 vehicles scroll under a fixed day header with few rows mounted', async ({
  page,
  hub,
  openApp,
}) => {
  await hub.createVehicle();
  await page.route(/\/staff\/timeline\?/, async (route) => {
    const timeline = await (await route.fetch()).json();
    const items = Array.from({ length: 500 }, (_, index) => ({
      ...timeline.items[0],
      id: String(index),
      model: `Bike ${index + 1}`,
    }));
    await route.fulfill({ json: { ...timeline, items } });
  });
  await openApp('/staff/timeline', { session: await hub.createStaff() });
  await page.getByText('Bike 3', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText('Bike 500')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(page.getByTestId('timeline-now')).toBeInViewport();
  expect(await page.getByText(/^Bike \d+$/).count()).toBeLessThan(60);
});
