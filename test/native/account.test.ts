import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

test('a renter saves a new name', async () => {
  const renter = await hub.createRenter();
  renderApp({ url: '/account', session: renter });

  await pressButton(/Sample renter A/);
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Sample renter B');
  await pressButton('Save');

  await screen.findByText('Sample renter B');
  expect((await renter.api.request('GET /me')).name).toBe('Sample renter B');
});

test("a renter's Account has the reminders switch", async () => {
  renderApp({ url: '/account', session: await hub.createRenter() });
  expect(await screen.findByLabelText('Remind me')).toBeOnTheScreen();
});

test.each([
  ['Rental terms', /a 25% advance confirms the booking/],
  ['What data is kept', /so they keep your name/],
  ['Credits', /OpenStreetMap contributors/],
])('a guest reads "%s"', async (title, expectedText) => {
  renderApp({ url: '/account' });
  await pressButton(title);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('deleting the account returns to the guest Account', async () => {
  const renter = await hub.createRenter();
  renderApp({ url: '/account/delete', session: renter });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Guest');
  await expect(renter.api.request('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
});
