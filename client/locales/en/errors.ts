export const errors = {
  storageFull:
    "Your phone is out of space, so nothing was saved. Free up some space and try again.",
  actionFailed: "That didn’t work, and nothing was changed. Please try again.",
  undoStorageFull: "Undo didn’t work because your phone is full. Free up some space and retry.",
  undoFailed: "Undo didn’t work, so it is still deleted.",
  readFailedTitle: "This didn’t load",
  refreshFailedTitle: "This may be out of date",
  readFailedMessage: "Your records are still on this phone. Please try again.",
  recordDeleted: "It is no longer on this phone.",
  crashTitle: "Something went wrong",
  crashMessage: "Everything you saved is still on this phone.",
} as const;
