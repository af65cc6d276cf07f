interface Catalog {
  [key: string]: string | Catalog;
}

function listEntries(catalog: Catalog, prefix = ''): [key: string, text: string][] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

/** Ignores order, repeats and formats, which differ between languages. */
function formatPlaceholders(text: string): string {
  const names = new Set(text.match(/(?<=\{\{\s*)\w+(?=[^{}]*\}\})/g));
  return `[${[...names].sort().join(', ')}]`;
}

/** Returns one message for each key at which `translation` does not match `source`. */
export function compareCatalogs(source: Catalog, translation: Catalog): string[] {
  const sourceTexts = new Map(listEntries(source));
  const translatedTexts = new Map(listEntries(translation));
  const problems: string[] = [];
  for (const [key, sourceText] of sourceTexts) {
    const text = translatedTexts.get(key) ?? '';
    const actual = formatPlaceholders(text);
    const expected = formatPlaceholders(sourceText);
    if (text === '') problems.push(`${key} is missing`);
    else if (actual !== expected)
      problems.push(`${key} has placeholders ${actual}, expected ${expected}`);
  }
  for (const key of translatedTexts.keys()) {
    if (!sourceTexts.has(key)) problems.push(`${key} is not in the source catalog`);
  }
  return problems;
}
