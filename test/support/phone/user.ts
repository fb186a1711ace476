import { TAB_ROLE } from '@/ui';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

const ROW_POINTS = 100;

/** Lets what the tap starts settle, without waiting for a handler that takes long. */
function tap(control) {
  return act(async () => {
    fireEvent.press(control);
  });
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await tap(control);
}

export const choose = (name) => press(name, 'radio');
export const openTab = (name) => press(name, TAB_ROLE);
export const findTab = (name) => screen.findByRole(TAB_ROLE, { name });

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setFilter(label, option) {
  await press(new RegExp(`^${label}:`));
  await choose(option);
}

export async function pressRetryIn(testId) {
  const retry = await waitFor(() =>
    within(screen.getByTestId(testId)).getByRole('button', { name: 'Retry' }),
  );
  await tap(retry);
}

export function expectToast(text) {
  return waitFor(() =>
    expect(screen.getByTestId('toast')).toHaveTextContent(text, { exact: false }),
  );
}

/** The titles of the rows that are mounted. A row is spoken as "Lost, Bran, Dog…". */
export function rowTitles() {
  return screen
    .queryAllByTestId('listing')
    .map((row) => row.props.accessibilityLabel.split(', ')[1]);
}

export function expectRows(titles) {
  return waitFor(() => expect(rowTitles().sort()).toEqual([...titles].sort()));
}

export async function scrollPastRows(count) {
  const nativeEvent = {
    contentOffset: { x: 0, y: count * ROW_POINTS },
    layoutMeasurement: { width: 390, height: 450 },
    contentSize: { width: 390, height: 100_000 },
  };
  await act(async () => fireEvent.scroll(screen.getByTestId('listings'), { nativeEvent }));
}

/** Lets the test move the clock. Node's own scheduling stays real, so HTTP still works. */
export function takeOverClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

export function passTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function sendFix({ phone }, point) {
  await waitFor(() => expect(phone.position.watching()).not.toEqual([]));
  await act(async () => phone.position.send(point));
}
