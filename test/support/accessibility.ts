import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The change event fires in the next frame, and its render is painted in the one after.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Expects no axe violation in light or dark. Saves screenshots when SCREENSHOT_DIRECTORY is set. */
export async function expectAccessibleScreen(page, screenName) {
  for (const colorScheme of ['dark', 'light']) {
    await setColorScheme(page, colorScheme);
    if (process.env.SCREENSHOT_DIRECTORY) {
      const fileName = `${screenName}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName) });
    }
    // Legacy mode skips the extra browser tab that only cross-origin frames need.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(AXE_TAGS)
      .analyze();
    const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(summaries, `${screenName} in ${colorScheme}`).toEqual([]);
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
