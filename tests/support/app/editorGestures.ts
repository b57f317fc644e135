// Mocks the native module before the library loads.
import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  FlatList,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ViewProps,
} from 'react-native';
import { GestureDetector, type GestureType, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

type TestElement = ReturnType<typeof screen.getByRole>;

export const ROW_HEIGHT = 74;
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const DRAG_STEP = 20;

/** Returns the pan gestures around `row`, innermost first: its swipe, then the list's drag. */
function listPanGestures(row: TestElement): GestureType[] {
  if (!row.parent) return [];
  const gestures =
    row.type === GestureDetector ? (row.props.gesture as GestureType).toGestureArray() : [];
  const panGestures = gestures.filter(({ handlerName }) => handlerName === 'PanGestureHandler');
  return [...panGestures, ...listPanGestures(row.parent)];
}

function reportLayout({ props }: TestElement, layout: LayoutRectangle): void {
  (props as ViewProps).onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
}

async function waitForFrame(): Promise<void> {
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

export function getRow(name: string): TestElement {
  return screen.getByRole('button', { name });
}

/** Jest has no layout engine, so this reports the list's size, and each row's to its ancestors. */
export async function layOutRows(names: string[]): Promise<void> {
  reportLayout(screen.UNSAFE_getByType(FlatList), LIST_LAYOUT);
  names.forEach((name, index) => {
    const layout = { ...LIST_LAYOUT, y: index * ROW_HEIGHT, height: ROW_HEIGHT };
    for (let view = getRow(name); !view.props.contentContainerStyle; view = view.parent!) {
      if (typeof view.type === 'string') reportLayout(view, layout);
    }
  });
  await waitForFrame();
}

export function swipeRow(name: string, translationX: number): void {
  fireGestureHandler(listPanGestures(getRow(name))[0]!, [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}

/**
 * `fireGestureHandler` sends a whole gesture in one tick, but the list reacts once a frame. This
 * sends the same events with a frame after each.
 */
export async function dragRow(name: string, distance: number) {
  const row = getRow(name);
  const { handlerTag } = listPanGestures(row)[1]!;

  async function emitEvent(fields: { state: State; oldState?: State; translationY: number }) {
    const eventName =
      'oldState' in fields ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
    const point = { y: ROW_HEIGHT, absoluteY: fields.translationY, velocityY: distance };
    DeviceEventEmitter.emit(eventName, { handlerTag, ...point, ...fields });
    await waitForFrame();
  }

  await emitEvent({ oldState: State.UNDETERMINED, state: State.BEGAN, translationY: 0 });
  fireEvent(row, 'longPress');
  await waitForFrame();
  await emitEvent({ oldState: State.BEGAN, state: State.ACTIVE, translationY: 0 });
  for (let length = 0; length <= Math.abs(distance); length += DRAG_STEP) {
    await emitEvent({ state: State.ACTIVE, translationY: length * Math.sign(distance) });
  }
  await emitEvent({ oldState: State.ACTIVE, state: State.END, translationY: distance });
}

export function performRowAction(name: string, actionName: string): void {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
}
