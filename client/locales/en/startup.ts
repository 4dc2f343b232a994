export const startup = {
  failedTitle: "Ebbnote couldn’t open",
  failedMessage: "Your records have not been changed. Please try again.",
  storageFullMessage:
    "Your phone is out of space. Your records have not been changed. Free up some space and try again.",
} as const;
