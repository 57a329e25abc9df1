import { afterEach, expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { KeyboardAvoidingContainer } from '@/components/common/keyboard-avoiding-container';

const WINDOW_HEIGHT = 800;
const STATUS_BAR_HEIGHT = 40;
const NAVIGATION_BAR_HEIGHT = 24;
/** Android reports the keyboard's height without the navigation bar below it. */
const KEYBOARD_HEIGHT = 300;

function showKeyboard() {
  const screenY = WINDOW_HEIGHT - NAVIGATION_BAR_HEIGHT - KEYBOARD_HEIGHT;
  const endCoordinates = { screenY, height: KEYBOARD_HEIGHT };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

/** On hide, Android sends the height of the area between the system bars as `screenY`. */
function hideKeyboard() {
  const screenY = WINDOW_HEIGHT - STATUS_BAR_HEIGHT - NAVIGATION_BAR_HEIGHT;
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { screenY, height: 0 } }));
}

function renderContainer() {
  render(<KeyboardAvoidingContainer bottomInset={NAVIGATION_BAR_HEIGHT} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } } });
}

afterEach(hideKeyboard);

test('the content ends at the top of the keyboard', () => {
  renderContainer();

  showKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('no padding remains after the keyboard closes', () => {
  renderContainer();
  showKeyboard();

  hideKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test('a screen that opens while the keyboard is up stays above it', () => {
  showKeyboard();

  renderContainer();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
