export const home = {
  help: "Help",
  settings: "Settings",
  openIndividual: "Open {{name}}",
  addPerson: "Add a person",
  importContact: "Import from contacts",
  emptyTitle: "Add the first person you track",
  emptyMessage: "Note hard moments in a few taps and see the patterns behind them.",
  privacy: "Everything stays on this phone",
} as const;
