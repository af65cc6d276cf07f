import { useEffect } from 'react';

const CONTAINER_SELECTOR = 'tr, table, article, section, main';

/** Innermost first. */
function listContainers(event: FocusEvent): HTMLElement[] {
  return event
    .composedPath()
    .filter((target) => target instanceof HTMLElement)
    .filter((element) => element.matches(CONTAINER_SELECTOR));
}

function focusElement(element: HTMLElement): void {
  if (element.matches(CONTAINER_SELECTOR)) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/**
 * A browser moves the focus to `body` when the focused control is disabled or removed. This returns
 * it to a re-enabled control, a closed dialog's opener, or a removed control's nearest container.
 */
export function useFocusRecovery(): void {
  useEffect(() => {
    let control: HTMLElement | undefined;
    let fallbacks: HTMLElement[] = [];

    function recordFocus(event: FocusEvent): void {
      if (!(event.target instanceof HTMLElement)) return;
      control = event.target;
      // A dialog is outside `main`, so it keeps the fallbacks of the control that opened it.
      if (control.closest('main')) fallbacks = [control, ...listContainers(event)];
    }

    function recoverFocus(mutations: MutationRecord[]): void {
      if (!control || document.activeElement !== document.body) return;
      if (control.isConnected) {
        const hasChanged = mutations.some(({ target }) => target === control);
        if (hasChanged) focusElement(control);
        return;
      }
      const fallback =
        document.querySelector<HTMLElement>('[aria-modal="true"]') ??
        fallbacks.find(({ isConnected }) => isConnected);
      if (fallback) focusElement(fallback);
    }

    const observer = new MutationObserver(recoverFocus);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['disabled'],
    });
    document.addEventListener('focusin', recordFocus);
    return () => {
      observer.disconnect();
      document.removeEventListener('focusin', recordFocus);
    };
  }, []);
}
