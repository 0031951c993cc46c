import { act, fireEvent, screen } from '@testing-library/react-native';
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

// These keys, item types and offsets leave a pooled cell at an index past the end of `data`, and FlashList throws while
// rendering it: https://github.com/Shopify/flash-list/issues/2440. React retries the render, which removes that cell.
// The only prop that prevents the throw, `maxItemsInRecyclePool={0}`, would remount rows during every scroll.
describe('a list with two item types that was scrolled down and back', () => {
  const KEYS = Array.from({ length: 39 }, (_, index) => index);
  const HEADER_KEYS = [7, 10, 12, 14, 15, 18, 19, 21, 22, 23, 24, 25, 27, 30, 31, 36, 38];
  const REMOVED_KEYS = [2, 3, 11, 14, 15, 16, 22, 30];

  function createSectionList(keys: number[]) {
    return (
      <ScreenList
        testID="list"
        data={keys}
        keyExtractor={String}
        getItemType={(key) => (HEADER_KEYS.includes(key) ? 'header' : 'row')}
        renderItem={({ item }) => <Text>Item {item}</Text>}
      />
    );
  }

  function scrollToOffset(y: number) {
    act(() => jest.advanceTimersByTime(1000));
    fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { x: 0, y } } });
    act(() => jest.advanceTimersByTime(1000));
  }

  test('renders after its data shrinks', () => {
    renderWithTheme(createSectionList(KEYS));
    scrollToOffset(1448);
    scrollToOffset(320);

    screen.rerender(createSectionList(KEYS.filter((key) => !REMOVED_KEYS.includes(key))));

    expect(screen.getByText('Item 10')).toBeOnTheScreen();
  });
});
