/** Returns a list that collects the content policy violations of every page and frame. */
export async function recordPolicyViolations(context) {
  const violations = [];
  await context.exposeFunction('reportPolicyViolation', (text) => violations.push(text));
  await context.addInitScript(() => {
    globalThis.addEventListener('securitypolicyviolation', (event) => {
      const { effectiveDirective, blockedURI, sourceFile, lineNumber } = event;
      globalThis.reportPolicyViolation(
        `${effectiveDirective} blocked ${blockedURI} at ${sourceFile}:${lineNumber}`,
      );
    });
  });
  return violations;
}
