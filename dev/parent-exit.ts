const POLL_INTERVAL_MS = 500;

/**
 * Sends this process SIGTERM when its parent exits. npm forwards a signal only to the shell that
 * runs the script, and Debian's shell exits without forwarding it.
 */
export function terminateOnParentExit(): void {
  const parentId = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === parentId) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
  }, POLL_INTERVAL_MS).unref();
}
