import AndroidDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DayPicker } from './DayPicker';

const RANGE = { value: '2026-07-20', earliest: '2025-07-20', latest: '2026-07-20' };

function pickOnIos(timestamp) {
  fireEvent(screen.getByLabelText('Date lost'), 'change', { nativeEvent: { timestamp } });
}

function pickOnAndroid(timestamp) {
  AndroidDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 60 });
  fireEvent.press(screen.getByRole('button', { name: 'Date lost: 20 July 2026' }));
}

test('a day picked at 00:30 in summer stays that day', async () => {
  const onChange = jest.fn();
  render(<DayPicker label="Date lost" {...RANGE} onChange={onChange} />);

  const pick = Platform.select({ ios: pickOnIos, android: pickOnAndroid });
  pick(Date.parse('2026-07-15T00:30:00+01:00'));

  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2026-07-15'));
});

test('a new callback does not open the dialog', () => {
  AndroidDialog.open.mockClear();
  render(<DayPicker label="Date lost" {...RANGE} onChange={() => {}} />);

  screen.rerender(<DayPicker label="Date lost" {...RANGE} onChange={() => {}} />);

  expect(AndroidDialog.open).not.toHaveBeenCalled();
});
