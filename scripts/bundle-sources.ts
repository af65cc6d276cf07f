const APP_SOURCE_DIRECTORY = '/apps/patient/src/';
const DEV_OR_TEST_DIRECTORY = /\/(dev|test)\//;
const MSW_PACKAGE = /\/node_modules\/(msw|@mswjs)\//;

function isForbiddenSource(source: string): boolean {
  return source.includes('/node_modules/')
    ? MSW_PACKAGE.test(source)
    : DEV_OR_TEST_DIRECTORY.test(source);
}

/** `sources` are the paths of a Metro source map, in which "/" is the repository root. */
export function listSourceViolations(sources: string[]): string[] {
  const violations = sources.filter(isForbiddenSource).map((source) => `contains ${source}`);
  // Without this, an empty map or another path format would pass.
  if (!sources.some((source) => source.startsWith(APP_SOURCE_DIRECTORY))) {
    violations.push(`has no source from ${APP_SOURCE_DIRECTORY}`);
  }
  return violations;
}
