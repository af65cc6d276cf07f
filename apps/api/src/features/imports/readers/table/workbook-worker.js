// Converts each visible sheet to CSV. SheetJS is synchronous, so it runs in a worker thread, and
// this file is JavaScript because a worker thread does not inherit the TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import { read, SSF } from '@e965/xlsx';
import { stringify } from 'csv-stringify/sync';
import { unzipSync, zipSync } from 'fflate';

/** A spreadsheet keeps 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;

/** Repacks without compression: fflate never inflates past a declared size, but SheetJS does. */
function decompressArchive(bytes, maxDecompressedBytes) {
  let byteCount = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/i.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      if (byteCount > maxDecompressedBytes) throw new RangeError('Exceeded maxDecompressedBytes.');
      return true;
    },
  });
  return zipSync(entries, { level: 0 });
}

function formatNumber(value, numberFormat, date1904) {
  if (value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  if (SSF.is_date(numberFormat)) {
    const dateFormat = Number.isInteger(value) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
    return SSF.format(value < 1 ? 'hh:mm:ss' : dateFormat, value, { date1904 });
  }
  const isZeroPadded = Number.isInteger(value) && /^[^.]*00/.test(numberFormat);
  return isZeroPadded ? SSF.format(numberFormat, value) : String(value);
}

function formatCell(cell, date1904) {
  if (cell?.t === 'n') return formatNumber(cell.v, cell.z ?? 'General', date1904);
  if (cell?.t === 'e') return '#VALUE!';
  return String(cell?.v ?? '');
}

function convertWorkbook({ bytes, maxDecompressedBytes }) {
  const { Sheets, Workbook } = read(decompressArchive(bytes, maxDecompressedBytes), {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const formatRow = (cells = []) =>
    Array.from(cells, (cell) => formatCell(cell, Workbook.WBProps.date1904));
  return Workbook.Sheets.filter((sheet) => !sheet.Hidden).map(({ name }) => ({
    name,
    csv: stringify(Array.from(Sheets[name]['!data'] ?? [], formatRow)),
  }));
}

parentPort.postMessage(convertWorkbook(workerData));
