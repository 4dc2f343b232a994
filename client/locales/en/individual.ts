export const individual = {
  addIncident: "Add incident",
  tabs: {
    Calendar: "Calendar",
    Table: "Table",
    DailyLog: "Daily log",
    Notes: "Notes",
    Media: "Media",
    Stats: "Stats",
  },
  tabPosition: "Tab, {{position}} of {{totalCount}}",
  menu: {
    report: "PDF report",
    export: "Export CSV",
    send: "Send to another caregiver",
    interventions: "Changes",
    severityDescriptions: "Describe severity levels",
    edit: "Edit person",
    delete: "Delete person",
  },
} as const;
