import type { Page } from 'playwright-core';

/** Describes each text on the page, also below the fold, that is cut off or wraps inside a word. */
export function findTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
      const element = node.parentElement;
      const text = node.textContent ?? '';
      if (!element?.checkVisibility() || element.getBoundingClientRect().right <= 0) continue;

      const overflows =
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 2;
      if (overflows && getComputedStyle(element).textOverflow === 'ellipsis')
        faults.push(`truncated "${text}"`);

      range.selectNode(node);
      const isInTabList = element.closest('[role="tablist"]') !== null;
      if (!isInTabList && !overflows && range.getBoundingClientRect().right > innerWidth)
        faults.push(`off screen "${text}"`);

      for (const { 0: word, index } of text.matchAll(/\p{L}+|[$\d][\d,.:]*\d/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineOffsets = new Set(Array.from(range.getClientRects(), (rect) => rect.top));
        if (lineOffsets.size > 1) faults.push(`split "${word}"`);
      }
    }
    return faults;
  });
}
