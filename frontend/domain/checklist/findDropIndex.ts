export interface RowLayout {
  y: number;
  height: number;
}

/**
 * Returns the index at which a dragged row belongs: it passes a neighbour once it covers half of it. `getRowLayout`
 * describes the rows as displayed, with the dragged one at `currentIndex`, and returns undefined outside the list.
 */
export function findDropIndex(
  currentIndex: number,
  dragged: RowLayout,
  getRowLayout: (index: number) => RowLayout | undefined,
): number {
  const getCenter = (index: number): number | undefined => {
    const layout = getRowLayout(index);
    return layout && layout.y + layout.height / 2;
  };
  let index = currentIndex;
  while (dragged.y < (getCenter(index - 1) ?? -Infinity)) index--;
  if (index < currentIndex) return index;
  while (dragged.y + dragged.height > (getCenter(index + 1) ?? Infinity)) index++;
  return index;
}
