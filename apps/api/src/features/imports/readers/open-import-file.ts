import type { ImportFile, ImportFileOptions } from '../records';
import { openTableFile } from './columns/open-table-file';
import { openFhirFile } from './fhir/open-fhir-file';
import { readFileContent } from './file-content';

/** Throws an InvalidFileError for a wrong kind of file, or a MissingColumnsError. */
export async function openImportFile(options: ImportFileOptions): Promise<ImportFile> {
  const content = readFileContent(options.bytes);
  return content.format === 'fhir'
    ? openFhirFile(content.text, options)
    : openTableFile(content, options);
}
