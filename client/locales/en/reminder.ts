export const reminder = {
  title: "Daily reminder",
  switchLabel: "Remind me at {{time}}",
  switchDescription: "Only on days with nothing logged",
  time: "Reminder time",
  scheduleFailed:
    "The daily reminder couldn’t be set. Ebbnote will try again when you next open it.",
  pickerTitle: "Whose daily log?",
  // A notification is visible on the lock screen, so it names nobody.
  notification: {
    title: "How was today?",
    body: "Nothing is logged yet. A calm day takes one tap.",
    channelName: "Daily reminder",
  },
} as const;
