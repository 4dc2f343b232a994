export const startup = {
  failures: {
    unknown: {
      title: "Ebbnote couldn’t open",
      message: "Your records have not been changed. Please try again.",
    },
    storageFull: {
      title: "Ebbnote couldn’t open",
      message:
        "Your phone is out of space. Your records have not been changed. Free up some space and try again.",
    },
    databaseCorrupt: {
      title: "Your records can’t be read",
      message:
        "The file that holds them is damaged. It has been left as it is, so someone may be able to repair it.",
    },
    databaseTooNew: {
      title: "Ebbnote needs an update",
      message:
        "Your records were saved by a newer version and have not been changed. Update Ebbnote to open them.",
    },
  },
  restore: "Restore a backup",
  share: "Share the file",
  shareWarning: "The file holds everyone’s records and has no password.",
  shareFailed: "The file couldn’t be shared. Check that your phone has free space and try again.",
} as const;
