import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, FlatList, View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { press } from './gestures';

const HANDLE_PREFIX = 'Drag to reorder ';
const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 800;
const STEP_DISTANCE = 20;

function queryDragHandles() {
  return screen.queryAllByRole('button', { name: new RegExp(`^${HANDLE_PREFIX}`) });
}

function getEntryTitles() {
  return queryDragHandles().map((handle) =>
    handle.props.accessibilityLabel.slice(HANDLE_PREFIX.length),
  );
}

/** Waits until the member's own list shows exactly `expectedTitles`, in order. */
export function expectEntryTitles(expectedTitles) {
  return waitFor(() => expect(getEntryTitles()).toEqual(expectedTitles));
}

/** Opens one of the member's lists from the feed. */
export async function openOwnList(title) {
  await press('Saved');
  await press('Lists');
  await press(new RegExp(`^${title}, `));
}

function fireLayout(element, y, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: 390, height } } });
}

/** Jest has no layout engine, so this reports the sizes that the native views would. */
function supplyLayout(list, detector) {
  const handles = queryDragHandles();
  const scrollView = list.findByType('RCTScrollView');
  fireLayout(detector.findByType(View), 0, VIEWPORT_HEIGHT);
  fireEvent(scrollView, 'contentSizeChange', 390, VIEWPORT_HEIGHT);
  handles.forEach((handle, index) => {
    View.prototype.measureLayout.mockImplementationOnce((_, onSuccess) =>
      onSuccess(0, index * ROW_HEIGHT, 390, ROW_HEIGHT),
    );
    fireLayout(handle, index * ROW_HEIGHT, ROW_HEIGHT);
  });
  fireLayout(scrollView, 0, VIEWPORT_HEIGHT);
}

/** Sends one event as the native pan recognizer would, then lets an animation frame run. */
function emitPanEvent(detector, eventName, fields) {
  const { handlerTag } = detector.props.gesture;
  return act(async () => {
    DeviceEventEmitter.emit(eventName, { handlerTag, translationX: 0, ...fields });
    await new Promise(requestAnimationFrame);
  });
}

/** Drags an entry by its handle, through the list's pan gesture handler. */
export async function dragEntry(title, toIndex) {
  const name = HANDLE_PREFIX + title;
  const handle = await screen.findByRole('button', { name, disabled: false });
  const detector = screen.UNSAFE_getByType(GestureDetector);
  const distance = (toIndex - getEntryTitles().indexOf(title)) * ROW_HEIGHT;
  const changeState = (oldState, state, translationY) =>
    emitPanEvent(detector, 'onGestureHandlerStateChange', { oldState, state, translationY });

  supplyLayout(detector.findByType(FlatList), detector);
  fireEvent(handle, 'pressIn');
  await changeState(State.UNDETERMINED, State.BEGAN, 0);
  await changeState(State.BEGAN, State.ACTIVE, 0);
  for (let offset = 0; offset <= Math.abs(distance); offset += STEP_DISTANCE) {
    const translationY = Math.sign(distance) * offset;
    await emitPanEvent(detector, 'onGestureHandlerEvent', { state: State.ACTIVE, translationY });
  }
  await changeState(State.ACTIVE, State.END, distance);
}
