import QRCode from 'qrcode';

import { createLaunchOptions } from '../browser/support/chromium';
import {
  FAKE_CAMERA_ARGUMENTS,
  SCAN_TIMEOUT,
  setCameraImage,
} from '../browser/support/fake-camera';
import { defineScreen, expect, test } from './support/define-screen';

test.use({ launchOptions: createLaunchOptions(FAKE_CAMERA_ARGUMENTS) });

defineScreen('scan-foreign-code', async ({ page, hub, openApp, t }) => {
  await page.context().grantPermissions(['camera']);
  await setCameraImage(
    await QRCode.toBuffer('Not a booking', { margin: 12, scale: 12, color: { light: '#9AA3AB' } }),
  );
  await openApp('/staff/scan', { session: await hub.createStaff() });
  await expect(page.getByText(t('counter.scan.foreignCode'))).toBeVisible(SCAN_TIMEOUT);
});

defineScreen('scan-camera-denied', async ({ page, hub, openApp, t }) => {
  await openApp('/staff/scan', { session: await hub.createStaff() });
  await expect(page.getByText(t('counter.scan.noCameraTitle'))).toBeVisible();
});
