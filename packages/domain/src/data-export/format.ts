export const DATA_EXPORT_MEDIA_TYPE = 'application/fhir+json';

/** The last character of an export, and its only line feed. A truncated export lacks it. */
export const DATA_EXPORT_TERMINATOR = '\n';
