import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DatePicker } from '../../components/DatePicker';
import { TimePicker } from '../../components/TimePicker';
import { renderWithTheme } from './renderWithTheme';

const onClose = jest.fn();
const onSelect = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a tap on the backdrop asks to close the sheet', () => {
  renderWithTheme(<BottomSheet visible title="Options" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close panel' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android’s back button asks to close the sheet', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  renderWithTheme(<BottomSheet visible title="Options" onClose={onClose} />);
  platform.restore();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet is hidden from screen readers at once', () => {
  renderWithTheme(<BottomSheet visible title="Options" onClose={onClose} />);

  screen.rerender(<BottomSheet visible={false} title="Options" onClose={onClose} />);

  expect(screen.queryByText('Options')).toBeNull();
});

test('a confirmation in progress cannot be dismissed', () => {
  renderWithTheme(
    <ConfirmSheet visible loading title="Restore?" confirmLabel="Restore" onConfirm={jest.fn()} onClose={onClose} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Close panel' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('confirmDisabled disables the confirm button only', () => {
  renderWithTheme(
    <ConfirmSheet
      visible
      confirmDisabled
      title="Erase?"
      confirmLabel="Erase"
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );

  expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled();
});

test('an action sheet closes before it runs the chosen action', () => {
  const calls: string[] = [];
  const actions = [{ label: 'Edit', icon: 'pencil' as const, onPress: () => calls.push('edit') }];
  renderWithTheme(<ActionSheet visible title="Rent" actions={actions} onClose={() => calls.push('close')} />);

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(calls).toEqual(['close', 'edit']);
});

test('the date picker’s presets count from the app’s today', () => {
  renderWithTheme(<DatePicker visible onSelect={onSelect} onClose={onClose} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  expect(onSelect).toHaveBeenCalledWith('2027-03-11');
});

test('the date picker offers no preset before minDate', () => {
  renderWithTheme(<DatePicker visible minDate="2027-03-12" onSelect={onSelect} onClose={onClose} />);

  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: 'In a week' })]);
});

test('a preset time is selected with one tap', () => {
  renderWithTheme(<TimePicker visible onSelect={onSelect} onClose={onClose} />);

  fireEvent.press(screen.getByRole('radio', { name: '20:00' }));

  expect(onSelect).toHaveBeenCalledWith('20:00');
});

test('a typed time is selected on confirmation', () => {
  renderWithTheme(<TimePicker visible value="09:15" onSelect={onSelect} onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Type the time' }));
  fireEvent.changeText(screen.getByDisplayValue('15'), '45');
  fireEvent.press(screen.getByRole('button', { name: 'Set 09:45' }));

  expect(onSelect).toHaveBeenCalledWith('09:45');
});

test.each([
  ['09:15', '00:15'],
  ['21:15', '12:15'],
])('typing hour 12 over %s on a 12-hour clock gives %s', (value, expected) => {
  renderWithTheme(<TimePicker visible value={value} onSelect={onSelect} onClose={onClose} />, {
    uses24HourClock: false,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Type the time' }));
  fireEvent.changeText(screen.getByDisplayValue('09'), '12');
  fireEvent.press(screen.getByRole('button', { name: /^Set / }));

  expect(onSelect).toHaveBeenCalledWith(expected);
});
