import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is on screen and enabled, then presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillIn(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function scrollToEnd(list) {
  const contentHeight = 1_000_000;
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: contentHeight },
      contentSize: { width: 390, height: contentHeight },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}
