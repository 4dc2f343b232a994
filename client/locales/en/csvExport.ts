export const csvExport = {
  title: "Export CSV",
  empty: {
    title: "Nothing to export yet",
    message: "Add a person and log an incident. You can then open their records in a spreadsheet.",
    action: "Add a person",
  },
  individual: {
    title: "Whose records?",
    all: "All individuals",
    allDescription: "Everyone’s records go into one file",
    required: "Choose whose records to export.",
  },
  layout: {
    title: "What goes in the file?",
    incidents: "One row per incident",
    incidentsDescription: "Details, food, medication and the start of each note",
    days: "One row per day",
    daysDescription: "Counts and daily logs, even on days without incidents",
  },
  loggedDayCount_one: "{{count, number}} day logged",
  loggedDayCount_other: "{{count, number}} days logged",
  noIncidents: "No incidents in this period.",
  noLoggedDays: "Nothing was logged in this period.",
  emptyRangeHint: "Try a longer date range.",
  preparing: "Preparing the file",
  submit: "Export CSV",
  otherNames: {
    title_one: "This mentions someone else",
    title_other: "This mentions other people",
    message:
      "A note or label in what you are sharing mentions {{names}}. Whoever receives it will be able to read that.",
    confirm: "Share anyway",
    cancel: "Don’t share",
  },
} as const;
