import type { Page } from 'playwright-core';

/** Runs in the page. */
function inspectTextNodes(): string[] {
  const TOLERANCE_PX = 2;

  function findCause(textBox: DOMRect, textElement: Element): string | undefined {
    let scrollsVertically = false;
    for (let element: Element | null = textElement; element; element = element.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(element);
      if (display === 'contents') continue;
      const box = element.getBoundingClientRect();
      const cause = element === textElement ? 'truncated' : 'clipped';
      if (overflowX === 'auto' || overflowX === 'scroll') return undefined;
      scrollsVertically ||= overflowY === 'auto' || overflowY === 'scroll';
      const exceedsWidth = textBox.left < box.left - TOLERANCE_PX || textBox.right > box.right + TOLERANCE_PX;
      // A glyph's box may exceed a tight line height without any ink being cut.
      const exceedsHeight = textBox.bottom > box.bottom + parseFloat(getComputedStyle(textElement).fontSize) / 3;
      if (exceedsWidth) return overflowX === 'visible' ? 'overflows its container' : cause;
      if (exceedsHeight && overflowY === 'hidden' && !scrollsVertically) return cause;
    }
    return undefined;
  }

  /** Returns, for each match of `wordPattern`, one box for each line that it spans. Spaces may hang past a line's end. */
  function measureWords(textNode: Node, wordPattern: RegExp): DOMRect[][] {
    return [...(textNode.textContent ?? '').matchAll(wordPattern)].map(({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return Array.from(range.getClientRects());
    });
  }

  function hasBrokenWord(textNode: Node): boolean {
    return measureWords(textNode, /\p{L}+/gu).some((boxes) => new Set(boxes.map(({ top }) => top)).size > 1);
  }

  const findings = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode } = walker;
    const text = currentNode.textContent ?? '';
    const element = currentNode.parentElement;
    if (!/[\p{L}\d]/u.test(text) || !element?.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      continue;
    const wordBoxes = measureWords(currentNode, /\S+/g).flat();
    const isOnScreen = wordBoxes.some(({ left, right }) => right > 0 && left < innerWidth);
    if (!isOnScreen) continue;
    const cause =
      wordBoxes.map((wordBox) => findCause(wordBox, element)).find(Boolean) ??
      (hasBrokenWord(currentNode) ? 'breaks inside a word' : undefined);
    if (cause) findings.add(`${cause}: "${text.slice(0, 60)}"`);
  }
  return [...findings];
}

/** Returns one line for each visible text that is truncated, clipped, too wide or wrapped inside a word. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(inspectTextNodes);
}
