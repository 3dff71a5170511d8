export default {
  title: 'Sheaf is locked',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Sheaf',
  enablePrompt: 'Turn on the app lock',
  outcomes: {
    failed: 'We couldn’t confirm it’s you. Try again.',
    missing:
      'Your phone’s screen lock has changed. Sign out, then sign in with your password.',
  },
  setting: {
    face: 'Face unlock or passcode',
    fingerprint: 'Fingerprint or passcode',
    passcode: 'Your phone’s passcode',
    none: 'Set a screen lock in your phone’s settings to use this',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Restart Sheaf to continue.',
    restart: 'Restart',
  },
};
