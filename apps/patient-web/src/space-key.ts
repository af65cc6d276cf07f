/** `div` excludes native inputs, which handle Space themselves. */
const CHOICE_SELECTOR = 'div:is([role="checkbox"], [role="radio"], [role="tab"])';

/** ARIA expects Space to activate these roles. react-native-web does so only for buttons. */
export function enableSpaceKeyActivation(): void {
  document.addEventListener('keydown', (event) => {
    const { key, repeat, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CHOICE_SELECTOR)) return;
    // The default action scrolls the page.
    event.preventDefault();
    if (!repeat) target.click();
  });
}
