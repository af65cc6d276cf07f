export async function countPrintedPages(page) {
  const pdf = await page.pdf();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
