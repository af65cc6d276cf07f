/** Drops a CSV file of `lines` on the Import page's first step. */
export async function dropImportFile({ page }, kindLabel, lines) {
  await page.getByRole('radio', { name: kindLabel }).check();
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'export.csv', { type: 'text/csv' }));
    return transfer;
  }, lines.join('\n'));
  await page.getByText('Drop a file here').dispatchEvent('drop', { dataTransfer });
}

export function getRowCounts({ page }) {
  return page.getByRole('list', { name: 'Row counts' }).getByRole('listitem');
}
