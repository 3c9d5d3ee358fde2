import type { Page } from '@playwright/test';

import { en } from '@/lib/i18n/locales/en';

const UNTRANSLATED_PATTERN = `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|{{|\\bundefined\\b|\\bNaN\\b`;

/** Lists visible text that is untranslated, or that crosses a side of the screen outside a horizontal scroller. */
export function findTextFaults(page: Page) {
  return page.evaluate((pattern) => {
    function isInHorizontalScroller(element: Element | null) {
      if (!element) return false;
      return /auto|scroll/.test(getComputedStyle(element).overflowX) || isInHorizontalScroller(element.parentElement);
    }

    return [...document.querySelectorAll<HTMLElement>('body [dir=auto]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => {
        const { left, right } = element.getBoundingClientRect();
        const crossesEdge = [0, innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
        if (new RegExp(pattern).test(element.innerText)) return `Untranslated: ${element.innerText}`;
        return crossesEdge && !isInHorizontalScroller(element) ? `Overflows: ${element.innerText}` : [];
      });
  }, UNTRANSLATED_PATTERN);
}
