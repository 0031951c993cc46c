import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenList } from '../../components/ScreenList';
import { renderWithTheme } from './renderWithTheme';

// FlashList sets its loaded state in an animation frame, which would run outside `act`.
jest.useFakeTimers();

function createList(titles: string[], animatesMoves: boolean) {
  return (
    <ScreenList
      data={titles}
      animatesMoves={animatesMoves}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getCellLayoutHandler(title: string) {
  let element = screen.getByText(title).parent!;
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

test.each([false, true])(
  'a late layout event of a removed row is dropped (animatesMoves: %s)',
  async (animatesMoves) => {
    await renderWithTheme(createList(['Rent', 'Yoga'], animatesMoves));
    const handleLayout = getCellLayoutHandler('Yoga');

    await screen.rerender(createList(['Rent'], animatesMoves));

    await act(() => {
      expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
    });
  },
);
