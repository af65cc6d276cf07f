import path from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];
// The schemes share their markup, so the dark pass runs only the rules that depend on color.
const AXE_RULES_BY_COLOR_SCHEME = {
  dark: { type: 'rule', values: ['color-contrast', 'link-in-text-block'] },
  light: { type: 'tag', values: AXE_TAGS },
};

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    const isTransition = (animation) => animation instanceof CSSTransition;
    // The change event fires in the next frame, and its render is painted in the one after.
    // During a transition, axe would measure a color between the two schemes.
    do {
      await waitForFrame();
      await waitForFrame();
    } while (document.getAnimations().some(isTransition));
  });
}

/** Evaluates axe's 1.3 MB source only once per document. */
async function injectAxe(page) {
  const isInjected = await page.evaluate(() => 'axe' in globalThis);
  if (!isInjected) await page.evaluate(axe.source);
}

/** Switches the page to `colorScheme`, and returns one line per violated rule. */
export async function listViolations(page, colorScheme) {
  await setColorScheme(page, colorScheme);
  await injectAxe(page);
  return page.evaluate(async (runOnly) => {
    const { violations } = await globalThis.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }, AXE_RULES_BY_COLOR_SCHEME[colorScheme]);
}

/** Expects no axe violation in light or dark. Saves screenshots when SCREENSHOT_DIRECTORY is set. */
export async function expectAccessibleScreen(page, screenName) {
  for (const colorScheme of ['dark', 'light']) {
    const violations = await listViolations(page, colorScheme);
    expect.soft(violations, `${screenName} in ${colorScheme}`).toEqual([]);
    if (process.env.SCREENSHOT_DIRECTORY) {
      const fileName = `${screenName}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName) });
    }
  }
}

/** Lists the names of the nodes with `role`, in the order of Chromium's accessibility tree. */
export async function listAccessibleNames(page, role) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  await session.detach();
  const nodesById = new Map(nodes.map((node) => [node.nodeId, node]));
  const listSubtree = (node) =>
    node ? [node, ...node.childIds.flatMap((id) => listSubtree(nodesById.get(id)))] : [];
  return listSubtree(nodes[0])
    .filter((node) => node.role.value === role)
    .map((node) => node.name.value);
}
