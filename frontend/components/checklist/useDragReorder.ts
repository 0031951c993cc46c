import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { findDropIndex } from '../../domain/checklist/findDropIndex';
import type { ChecklistItem } from '../../domain/records/checklist';
import { useServices } from '../../hooks/useStore';

const SCROLL_INTERVAL_MS = 16;
/** The list scrolls while the dragged row is this close to an edge, in dp, and faster the closer it is. */
const SCROLL_MARGIN = 32;
const SCROLL_STEP_PER_DP = 0.4;

export interface DragHandlers {
  startDrag: (item: ChecklistItem, index: number) => void;
  moveDrag: (translationY: number) => void;
  endDrag: (isDropped: boolean) => void;
}

interface Drag {
  item: ChecklistItem;
  fromIndex: number;
  toIndex: number;
  /** The row's distance from the top of the list's viewport when the drag started. */
  startTop: number;
  height: number;
}

interface DragReorder {
  drag: Drag | null;
  /** The dragged row's distance from the top of the list's viewport. */
  dragTop: SharedValue<number>;
  dragHandlers: DragHandlers;
}

type ItemList = FlashListRef<ChecklistItem>;

/** Returns the position of the viewport's top edge in the coordinates of the rows' layouts. */
function getViewportY(list: ItemList): number {
  return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}

function scrollNearEdges(list: ItemList, top: number, height: number): void {
  const viewportY = getViewportY(list);
  const viewportHeight = list.getWindowSize().height;
  const canScrollUp = viewportY > 0;
  const canScrollDown = viewportY + viewportHeight < list.getChildContainerDimensions().height;
  const topOverlap = canScrollUp ? Math.max(0, SCROLL_MARGIN - top) : 0;
  const bottomOverlap = canScrollDown ? Math.max(0, top + height + SCROLL_MARGIN - viewportHeight) : 0;
  const step = Math.round((bottomOverlap - topOverlap) * SCROLL_STEP_PER_DP);
  if (step !== 0) list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + step, animated: false });
}

/**
 * Tracks the drag of a row of a virtualised list. The caller displays `drag.item` at `drag.toIndex`, which keeps its
 * row, and so its gesture, from being recycled while the list scrolls. `onMove` is called once, on the drop.
 */
export function useDragReorder(
  listRef: RefObject<ItemList | null>,
  onMove: (itemId: string, toIndex: number) => void,
): DragReorder {
  const { haptics } = useServices();
  const [drag, setDrag] = useState<Drag | null>(null);
  // Gesture events can arrive before the render that follows `setDrag`.
  const dragRef = useRef<Drag | null>(null);
  // A shared value is written asynchronously, so the target is computed from this copy.
  const topRef = useRef(0);
  const dragTop = useSharedValue(0);

  const { dragHandlers, scrollAndRetarget } = useMemo(() => {
    function updateDrag(nextDrag: Drag | null): void {
      dragRef.current = nextDrag;
      setDrag(nextDrag);
      if (nextDrag) haptics.playSelection();
    }

    function setTop(top: number): void {
      topRef.current = top;
      dragTop.set(top);
    }

    function updateTarget(list: ItemList, currentDrag: Drag): void {
      const dragged = { y: getViewportY(list) + topRef.current, height: currentDrag.height };
      const toIndex = findDropIndex(currentDrag.toIndex, dragged, (index) => list.getLayout(index));
      if (toIndex !== currentDrag.toIndex) updateDrag({ ...currentDrag, toIndex });
    }

    const handlers: DragHandlers = {
      startDrag: (item, index) => {
        const layout = listRef.current?.getLayout(index);
        if (!listRef.current || !layout || dragRef.current) return;
        const startTop = layout.y - getViewportY(listRef.current);
        setTop(startTop);
        updateDrag({ item, fromIndex: index, toIndex: index, startTop, height: layout.height });
      },
      moveDrag: (translationY) => {
        if (!listRef.current || !dragRef.current) return;
        const { startTop, height } = dragRef.current;
        setTop(Math.max(0, Math.min(startTop + translationY, listRef.current.getWindowSize().height - height)));
        updateTarget(listRef.current, dragRef.current);
      },
      endDrag: (isDropped) => {
        const endedDrag = dragRef.current;
        updateDrag(null);
        if (isDropped && endedDrag && endedDrag.toIndex !== endedDrag.fromIndex) {
          onMove(endedDrag.item.id, endedDrag.toIndex);
        }
      },
    };
    return {
      dragHandlers: handlers,
      scrollAndRetarget: (): void => {
        if (!listRef.current || !dragRef.current) return;
        scrollNearEdges(listRef.current, topRef.current, dragRef.current.height);
        updateTarget(listRef.current, dragRef.current);
      },
    };
  }, [listRef, onMove, haptics, dragTop]);

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(scrollAndRetarget, SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging, scrollAndRetarget]);

  return { drag, dragTop, dragHandlers };
}
