import { rm } from 'node:fs/promises';
import path from 'node:path';

/** Gives the run its own output directories, which the setup projects build into. */
export default function assignBuildDirectories() {
  const directories = {
    // Expo exports only into the project's own directory.
    PATIENT_APP_DIRECTORY: path.resolve(`dev/browser/dist/${process.pid}`),
    CONSOLE_DIRECTORY: path.resolve(`apps/console/.cache/${process.pid}`),
  };
  Object.assign(process.env, directories);
  return async () => {
    for (const directory of Object.values(directories)) {
      await rm(directory, { recursive: true, force: true });
    }
  };
}
