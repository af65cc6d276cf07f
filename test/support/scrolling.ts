import { expect } from '@playwright/test';
import { MINUTE_MS } from '@portal/domain';

/** Unlike `toBeInViewport`, this answers at once, so it needs no timeout. */
function isInViewport(locator) {
  return locator.evaluateAll(([element]) => {
    if (!element) return false;
    return new Promise((resolve) => {
      new IntersectionObserver(([entry], observer) => {
        observer.disconnect();
        resolve(entry.isIntersecting);
      }).observe(element);
    });
  });
}

/** Scrolls the list under the pointer in steps of `deltaY` until `text` is in the viewport. */
export function scrollToText(app, text, deltaY) {
  async function scrollOneStep() {
    await app.page.mouse.wheel(0, deltaY);
    return isInViewport(app.getText(text));
  }
  const message = `"${text}" scrolls into the viewport`;
  return expect.poll(scrollOneStep, { message, intervals: [100], timeout: MINUTE_MS }).toBe(true);
}
