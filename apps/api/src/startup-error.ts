import { ApiError } from './http/api-error';

/** A problem of the machine or its settings. The message is one sentence on what to do. */
export class StartupError extends Error {}

/** Runs a command's main function, and reports an expected failure without a stack trace. */
export async function runCommand(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError || error instanceof ApiError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
