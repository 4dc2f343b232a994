export const backup = {
  prompt: {
    title: "Keep a copy of your records",
    firstMessage: "They are only on this phone. A backup keeps them safe if it is lost.",
    outdatedMessage: "It has been a month or more since your last backup.",
    accept: "Back up now",
    dismiss: "Later",
  },
} as const;
