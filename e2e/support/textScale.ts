import type { Page } from '@playwright/test';

const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/**
 * Runs in the page. react-native-web ignores the font scaling props and keeps them out of the DOM,
 * so they are read from the React fiber of each text element.
 */
function installTextScaling(textScale: number) {
  const MIN_FITTED_FONT_SIZE = 4;
  const FIT_STEP = 0.5;
  const LAYOUT_TOLERANCE = 0.02;

  function getTextProps(element: HTMLElement) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = fiberKey && element[fiberKey];
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  function getMultiplier(element: HTMLElement) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
    return allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier || Infinity) : 1;
  }

  function getTextElements() {
    return [...document.querySelectorAll<HTMLElement>('[dir=auto], span[style*=font-size], input, textarea')];
  }

  function scaleNewText() {
    const fonts = getTextElements()
      .filter((element) => !element.dataset.textScale)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, multiplier: getMultiplier(element) };
      });
    for (const { element, fontSize, lineHeight, multiplier } of fonts) {
      element.dataset.textScale = String(multiplier);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }

  function isTruncated(element: HTMLElement) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width > element.getBoundingClientRect().width + LAYOUT_TOLERANCE;
  }

  function shrinkTextToFit() {
    for (const element of getTextElements().filter((candidate) => getTextProps(candidate).adjustsFontSizeToFit)) {
      let fontSize = parseFloat(getComputedStyle(element).fontSize);
      while (isTruncated(element) && fontSize > MIN_FITTED_FONT_SIZE) {
        fontSize -= FIT_STEP;
        element.style.fontSize = `${fontSize}px`;
      }
    }
  }

  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
  Object.assign(window, { shrinkTextToFit });
}

/** Scales text by `TEXT_SCALE` as a phone's font scale does. Call it before the page loads. */
export function emulateTextScale(page: Page) {
  return page.addInitScript(installTextScaling, TEXT_SCALE);
}

/** Applies `adjustsFontSizeToFit` to the current layout. */
export function shrinkTextToFit(page: Page) {
  return page.evaluate('shrinkTextToFit()');
}
