import { createDedicatedServerTest } from './support/dedicated-server';
import { expect } from './support/fixtures';
import { fillFields, getButton, saveChanges } from './support/staff-forms';

const test = createDedicatedServerTest('settingsServer');

test.beforeEach(async ({ hub, openApp }) => {
  await hub.setClock('2030-06-01T10:00:00+05:30');
  const staff = await hub.createStaff();
  const notice = { text: 'Carry your permit.', from: '2030-05-01', to: '2030-05-02' };
  await staff.api.request('PATCH /staff/settings', {
    body: { supportPhone: '9000012345', gstin: null, serviceCode: null, notice },
  });
  await openApp('/staff/settings', { session: staff });
});

test('a pasted pin is previewed and saved', async ({ page }) => {
  await fillFields(page, { 'Map pin': `34°04'30.0"N 74°49'30.0"E` });
  await expect(page.frameLocator('iframe:visible').locator('.tile path').first()).toBeAttached();
  expect(await saveChanges(page)).toEqual({ hubLatitude: 34.075, hubLongitude: 74.825 });
});

test('swapped coordinates get a warning', async ({ page }) => {
  await fillFields(page, { 'Map pin': '74.825, 34.075' });
  await expect(page.getByText('Check that latitude comes first.')).toBeVisible();
});

test('a notice for today shows on Browse', async ({ page }) => {
  await fillFields(page, { Notice: 'Zoji La is closed.', 'Last day': '05/06/2030' });
  await saveChanges(page);
  await page.getByRole('tab', { name: 'Browse' }).click();
  await expect(page.getByText('Zoji La is closed.')).toBeVisible();
});

test('the notice is removed', async ({ page }) => {
  await getButton(page, 'Remove notice').click();
  expect(await saveChanges(page)).toEqual({ notice: null });
});

test('a notice that ends before it starts is refused with the reason in view', async ({ page }) => {
  await fillFields(page, { 'Last day': '01/04/2030' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('The end can’t be before the start').last()).toBeInViewport();
});

test('a GSTIN is saved only with a service code', async ({ page }) => {
  await fillFields(page, { GSTIN: '01aaaaa0000a1z5' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter both the GSTIN and the service code');

  await fillFields(page, { 'Service code (SAC)': '9973 11' });
  expect(await saveChanges(page)).toEqual({ gstin: '01AAAAA0000A1Z5', serviceCode: '997311' });
});
