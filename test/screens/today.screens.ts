import { addHubDays } from '@zoji/core';

import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';
import { openOnSampleDay } from './support/sample-day';

async function openToday(fixtures: ScreenFixtures) {
  await openOnSampleDay(fixtures, '/today');
  await expect(fixtures.page.getByTestId('pickups')).toBeVisible();
}

/** Edits replies in the browser, for states that would outlast the scene in the shared database. */
function editReply({ page }: ScreenFixtures, pathname: string, getChanges) {
  return page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      const response = await route.fetch();
      const reply = await response.json();
      await route.fulfill({ response, json: { ...reply, ...getChanges(reply) } });
    },
  );
}

async function openFollowUps(fixtures: ScreenFixtures) {
  await editReply(fixtures, '/staff/today', ({ date, pickups: [first, second, third] }) => {
    const createRefund = (booking, method) => ({
      booking,
      refund: { ...booking.payments[0], kind: 'refund', status: 'pending', method },
    });
    return {
      pickups: [],
      returns: [],
      packingList: [],
      overdue: [],
      threatened: [{ booking: third, lateRide: { id: first.id, returnedAt: first.pickupAt } }],
      noShows: [third],
      failingRefunds: [createRefund(first, 'online')],
      duePayouts: [createRefund(second, 'cash')],
      lapsingPapers: [
        {
          ...first.vehicle,
          vehicleId: first.vehicleId,
          paper: 'insurance',
          expiresOn: addHubDays(date, 12),
        },
      ],
    };
  });
  await openToday(fixtures);
}

defineScreen('today', openToday);

defineScreen('today-tomorrow', async (fixtures) => {
  const { page, t } = fixtures;
  await openToday(fixtures);
  await page.getByRole('button', { name: t('counter.today.nextDay') }).click();
  await expect(page.getByTestId('pickups')).toContainText('Activa 125');
});

defineScreen('today-calendar', async (fixtures) => {
  const { page, t } = fixtures;
  await openToday(fixtures);
  await page.getByRole('button', { name: t('counter.today.chooseDay') }).click();
  await expect(page.getByText(t('counter.today.backToToday'))).toBeVisible();
});

defineScreen('today-follow-ups', async (fixtures) => {
  await openFollowUps(fixtures);
  await fixtures.page.getByTestId('follow-ups').scrollIntoViewIfNeeded();
});

defineScreen('today-payout', async (fixtures) => {
  const { page, t } = fixtures;
  await openFollowUps(fixtures);
  await page.getByRole('button', { name: t('counter.refund.payOut'), exact: true }).click();
  await expect(page.getByText(t('counter.refund.payoutConfirm'))).toBeVisible();
});

defineScreen('today-no-show', async (fixtures) => {
  const { page, t } = fixtures;
  await openFollowUps(fixtures);
  await page.getByRole('button', { name: t('counter.alerts.release'), exact: true }).click();
  await expect(page.getByText(t('counter.noShow.confirm'))).toBeVisible();
});

defineScreen('today-setup', async (fixtures) => {
  await editReply(fixtures, '/vehicles', () => ({ items: [] }));
  await editReply(fixtures, '/gear', () => ({ items: [] }));
  await editReply(fixtures, '/staff/today', ({ date, ...lists }) =>
    Object.fromEntries(Object.keys(lists).map((name) => [name, []])),
  );
  await openToday(fixtures);
  await expect(fixtures.page.getByTestId('setup-checklist')).toBeVisible();
});

defineScreen('today-search', async (fixtures) => {
  const { page } = fixtures;
  await openToday(fixtures);
  await page.getByRole('searchbox').fill('9135');
  await expect(page.getByTestId('search-results')).toBeVisible();
});

defineScreen('today-search-empty', async (fixtures) => {
  const { page, t } = fixtures;
  await openToday(fixtures);
  await page.getByRole('searchbox').fill('K7M4 XQ2P');
  await expect(page.getByText(t('counter.search.emptyTitle'))).toBeVisible();
});

defineScreen('today-offline', async (fixtures) => {
  await openToday(fixtures);
  await fixtures.network.goOffline();
  await expect(fixtures.page.getByText(fixtures.t('counter.offline'))).toBeVisible();
});

defineScreen('today-loading', async ({ page, hub, openApp, network }) => {
  await network.stallApi(/staff\/today/);
  await openApp('/today', { session: await hub.createStaff() });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScreen('today-error', async ({ page, hub, openApp, network, t }) => {
  await network.failApi(/staff\/today/);
  await openApp('/today', { session: await hub.createStaff() });
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
});
