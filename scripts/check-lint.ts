import { execa } from 'execa';

/** One ESLint process would hold every TypeScript program at once, which nears Node's heap limit. */
const DIRECTORY_GROUPS = [
  ['apps/api', 'packages'],
  ['apps/patient', 'apps/patient-web'],
  ['apps/console'],
];
const REMAINING_FILES = [
  '.',
  ...DIRECTORY_GROUPS.flat().map((path) => `--ignore-pattern=${path}/`),
];

for (const targets of [...DIRECTORY_GROUPS, REMAINING_FILES]) {
  const { failed } = await execa('eslint', ['--max-warnings', '0', ...targets], {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });
  if (failed) process.exitCode = 1;
}
