import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

test('a field error is announced', async () => {
  const { announceForAccessibilityWithOptions: announce } = AccessibilityInfo;
  renderApp({ url: '/sign-in' });

  await pressButton('Send code');

  await waitFor(() => expect(announce).toHaveBeenCalled());
  const { accessibilityHint: fieldError } = screen.getByLabelText('Mobile number').props;
  expect(announce).toHaveBeenCalledWith(fieldError, { queue: true });
});
