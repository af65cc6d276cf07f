import type { OpenImportFile } from '../records';

/** The readers are imported on demand, so that their libraries do not slow the server's start. */
export const openImportFile: OpenImportFile = async (options) => {
  const { readFileContent } = await import('./file-content');
  const content = readFileContent(options.bytes);
  if (content.format === 'fhir') {
    const { openFhirFile } = await import('./fhir/open-fhir-file');
    return openFhirFile(content.text, options);
  }
  const { openTableFile } = await import('./columns/open-table-file');
  return openTableFile(content, options);
};
