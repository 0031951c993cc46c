import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { showToast } from '../../components/toast';
import { renderWithTheme } from './renderWithTheme';

function createSheet(visible: boolean) {
  return <BottomSheet visible={visible} title="Options" onClose={jest.fn()} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  renderWithTheme(createSheet(false));
});

test('a toast is announced to screen readers', () => {
  act(() => showToast({ message: 'Saved' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

test('a toast hides after its duration and reports the timeout once', () => {
  const onHide = jest.fn();
  act(() => showToast({ message: 'Deleted', durationMs: 6000, onHide }));

  act(() => jest.advanceTimersByTime(5999));
  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));

  expect(screen.queryByText('Deleted')).toBeNull();
  expect(onHide.mock.calls).toEqual([['timeout']]);
});

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn();
  const onHide = jest.fn();
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress }, onHide }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onHide.mock.calls).toEqual([['action']]);
});

test('a toast shown by an action stays visible', () => {
  const onPress = () => showToast({ message: 'Restored' });
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('Restored')).toBeOnTheScreen();
});

test('a persistent toast stays until it is dismissed', () => {
  const onHide = jest.fn();
  act(() => showToast({ message: 'Deleted', persistent: true, onHide }));

  act(() => jest.advanceTimersByTime(60_000));
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onHide.mock.calls).toEqual([['dismissed']]);
});

test('a new toast replaces the current one', () => {
  const onHide = jest.fn();
  act(() => showToast({ message: 'First', onHide }));

  act(() => showToast({ message: 'Second' }));

  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(onHide.mock.calls).toEqual([['replaced']]);
});

test('a toast shown above a sheet outlives the sheet', () => {
  screen.rerender(createSheet(true));
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  screen.rerender(createSheet(false));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
