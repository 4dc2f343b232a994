export const csvExport = {
  otherNames: {
    title_one: "This mentions someone else",
    title_other: "This mentions other people",
    message:
      "A note or label in what you are sharing mentions {{names}}. Whoever receives it will be able to read that.",
    confirm: "Share anyway",
    cancel: "Don't share",
  },
} as const;
