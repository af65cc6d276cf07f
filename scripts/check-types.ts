import { execa } from 'execa';
import { glob } from 'tinyglobby';

const projects = await glob('**/tsconfig.json', { ignore: '**/node_modules/**' });
for (const project of projects.sort()) {
  const { failed } = await execa('tsc', ['--project', project], {
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  process.stdout.write(`${project}: ${failed ? 'failed' : 'passed'}\n`);
  if (failed) process.exitCode = 1;
}
