import { readFile } from 'node:fs/promises';

/** Presses a button of the app or the desk, and returns the text of the file that it downloads. */
export async function downloadText(driver, buttonName) {
  const download = driver.page.waitForEvent('download');
  await driver.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}
