export const appLock = {
  title: 'App lock',
  toggle: 'Lock with face or fingerprint',
  availability: {
    available: 'Asks each time you open the app on this device.',
    notEnrolled:
      "To use the lock, set up face or fingerprint unlock in this device's settings and allow it for this app.",
    unsupported: "A browser can't use face or fingerprint unlock. The lock is in the phone app.",
  },
  enablePrompt: 'Turn on the app lock',
  enableFailed: "We couldn't confirm it's you, so the lock is still off. Please try again.",
  lockedTitle: 'Patient Portal is locked',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Patient Portal',
  unlockFailed:
    "We couldn't confirm it's you. Try again, or sign out and then sign in with your password.",
} as const;
