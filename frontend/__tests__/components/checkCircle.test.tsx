import { fireEvent, screen } from '@testing-library/react-native';

import { CheckCircle } from '../../components/CheckCircle';
import { renderWithTheme } from './renderWithTheme';

function tapCircle(name: string, nativeEvent: { pageY: number; timestamp: number }) {
  const circle = screen.getByRole('checkbox', { name });
  fireEvent(circle, 'pressIn', { nativeEvent });
  fireEvent.press(circle);
}

test.each([
  ['ignores a quick tap at the position of the last one', { pageY: 305, timestamp: 10_200 }, 10_000, 0],
  ['accepts a later tap at the same position', { pageY: 305, timestamp: 20_500 }, 20_000, 1],
  ['accepts a quick tap on the next row', { pageY: 366, timestamp: 30_200 }, 30_000, 1],
])('a check circle %s', (_name, secondTap, firstTimestamp, expectedCallCount) => {
  const onSecondPress = jest.fn();
  renderWithTheme(
    <>
      <CheckCircle checked={false} label="First" onPress={jest.fn()} />
      <CheckCircle checked={false} label="Second" onPress={onSecondPress} />
    </>,
  );

  tapCircle('First', { pageY: 300, timestamp: firstTimestamp });
  tapCircle('Second', secondTap);

  expect(onSecondPress).toHaveBeenCalledTimes(expectedCallCount);
});
