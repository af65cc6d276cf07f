export interface PdfPage {
  heading: string;
  /** ASCII only, at most 60 characters each. */
  lines: string[];
}

/** The catalog, the page tree and two fonts come first. */
const FIRST_PAGE_OBJECT_NUMBER = 5;

function quoteText(text: string): string {
  return `(${text.replace(/[\\()]/g, '\\$&')})`;
}

function createContentStream({ heading, lines }: PdfPage): string {
  const content = [
    '0.04 0.39 0.44 rg 0 682 612 110 re f',
    `BT 1 g /Bold 30 Tf 48 724 Td ${quoteText(heading)} Tj ET`,
    'BT 0.1 g /Regular 19 Tf 30 TL 48 656 Td',
    ...lines.map((line) => `${quoteText(line)} '`),
    'ET',
  ].join('\n');
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function listObjects(pages: PdfPage[]): string[] {
  const getObjectNumber = (pageIndex: number) => FIRST_PAGE_OBJECT_NUMBER + 2 * pageIndex;
  const pageReferences = pages.map((_, index) => `${getObjectNumber(index)} 0 R`).join(' ');
  const resources = '<< /Font << /Regular 3 0 R /Bold 4 0 R >> >>';
  return [
    '<< /Type /Catalog /Pages 2 0 R /Lang (en-US) >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} /MediaBox [0 0 612 792] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /Resources ${resources} /Contents ${getObjectNumber(index) + 1} 0 R >>`,
      createContentStream(page),
    ]),
  ];
}

/** Returns a US Letter PDF. It is all ASCII, so string offsets are byte offsets. */
export function createPdf(pages: PdfPage[]): string {
  let body = '%PDF-1.4\n';
  const crossReferences = ['0000000000 65535 f '];
  for (const [index, object] of listObjects(pages).entries()) {
    crossReferences.push(`${String(body.length).padStart(10, '0')} 00000 n `);
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return [
    `${body}xref`,
    `0 ${crossReferences.length}`,
    ...crossReferences,
    `trailer\n<< /Size ${crossReferences.length} /Root 1 0 R >>`,
    `startxref\n${body.length}\n%%EOF\n`,
  ].join('\n');
}
