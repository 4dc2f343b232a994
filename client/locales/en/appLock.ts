export const appLock = {
  title: "App lock",
  heading: "Keep records private",
  introduction: "Ask for your face, fingerprint or phone passcode each time Ebbnote opens.",
  switchLabel: "Lock Ebbnote",
  switchDescription: "Whenever you leave the app",
  factsTitle: "How it works",
  facts: {
    switcher: {
      title: "Hidden when you switch apps",
      message: "The preview of Ebbnote is covered. On Android, screenshots are blocked too.",
    },
    work: {
      title: "Nothing is lost",
      message: "After you unlock, you are back where you were, with everything you typed.",
    },
    passcode: {
      title: "No extra code to remember",
      message: "Anyone who can unlock this phone can also unlock Ebbnote.",
    },
  },
  privacyLink: "More about privacy",
  notEnrolledTitle: "This phone has no passcode",
  notEnrolledMessage: "Set a passcode or screen lock in your phone’s settings, then come back.",
  notConfirmed: "The phone couldn’t confirm it was you, so nothing was changed.",
  passcodeRemoved: "App lock is now off, because this phone no longer has a passcode.",
  prompts: { unlock: "Unlock Ebbnote", turnOn: "Turn on app lock", turnOff: "Turn off app lock" },
  lockedTitle: "Ebbnote is locked",
  lockedMessage: "Use your face, fingerprint or phone passcode to carry on.",
  unlock: "Unlock",
} as const;
