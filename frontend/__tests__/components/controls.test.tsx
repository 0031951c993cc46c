import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../components/Button';
import { CheckCircle } from '../../components/CheckCircle';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { SwipeableRow } from '../../components/SwipeableRow';
import { TextField } from '../../components/TextField';
import { renderWithTheme } from './renderWithTheme';

const onPress = jest.fn();
const onOtherPress = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a loading button ignores presses', () => {
  renderWithTheme(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a row reads as title, detail and state', () => {
  renderWithTheme(<ListRow title="Rent" detail="09:00" badge={{ label: 'Overdue' }} onPress={onPress} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Rent, 09:00, Overdue');
});

test('a row’s control does not press the row', () => {
  const control = <CheckCircle label="Complete Rent" checked={false} onPress={onOtherPress} />;
  renderWithTheme(<ListRow title="Rent" onPress={onPress} control={control} />);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Rent' }));

  expect(onOtherPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

test('swipe actions are offered as accessibility actions of the row', () => {
  renderWithTheme(
    <SwipeableRow actions={[{ name: 'skip', label: 'Skip', icon: 'redo', onPress: onOtherPress }]}>
      <ListRow title="Rent" onPress={onPress} />
    </SwipeableRow>,
  );
  const row = screen.getByRole('button', { name: 'Rent' });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'skip' } });

  expect(row).toHaveProp('accessibilityActions', [{ name: 'skip', label: 'Skip' }]);
  expect(onOtherPress).toHaveBeenCalledTimes(1);
});

test('a chip that can be edited and removed has a control for each', () => {
  renderWithTheme(<Chip label="08:00" onPress={onPress} onRemove={onOtherPress} />);

  fireEvent.press(screen.getByLabelText('08:00'));
  fireEvent.press(screen.getByLabelText('Remove 08:00'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onOtherPress).toHaveBeenCalledTimes(1);
});

test('a locked chip says that it needs Premium', () => {
  renderWithTheme(<Chip label="Renewal" locked selected={false} onPress={onPress} />);

  expect(screen.getByRole('radio')).toHaveAccessibleName('Renewal, requires Premium');
});

test('a stepper at its minimum only increases', () => {
  renderWithTheme(<Stepper label="Interval" value={1} min={1} max={9} onChange={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Decrease: Interval' }));
  fireEvent.press(screen.getByRole('button', { name: 'Increase: Interval' }));

  expect(onPress.mock.calls).toEqual([[2]]);
});

test('a text field shows its error in place of its hint', () => {
  renderWithTheme(<TextField label="Title" hint="Shown in alerts" error="Enter a title." />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a title/);
  expect(screen.queryByText('Shown in alerts')).toBeNull();
});
