export const interventions = {
  title: "Changes",
  titleWithName: "Changes · {{name}}",
  all: "All changes",
  add: "Add a change",
  editNamed: "Edit {{label}}",
  startedOn: "Started {{date}}",
  introduction: "Each card compares the 8 weeks before a change with the 4 weeks after it.",
  count_one: "{{count, number}} change recorded",
  count_other: "{{count, number}} changes recorded",
  prompt: "Note a new medicine, diet or plan",
  kinds: {
    medication: "Medication",
    supportPlan: "Support plan",
    diet: "Diet",
    school: "School",
    other: "Other",
  },
  empty: {
    title: "No changes yet",
    message:
      "Note when a new medicine, dose, diet or support plan starts, then compare before and after.",
  },
  editor: {
    addTitle: "New change · {{name}}",
    editTitle: "Change · {{name}}",
    kind: "What kind of change?",
    label: "What changed?",
    labelHint: "A few words, such as “New teacher”.",
    date: "First day",
    explanation:
      "This change is marked on the calendar and the weekly chart. After 4 weeks of logging, you can compare before and after.",
    saved: "Change saved",
    delete: "Delete change",
    deleteTitle: "Delete this change?",
    deleteMessage: "“{{label}}” will be removed from the calendar and charts. Incidents are kept.",
    deleted: "Change deleted",
  },
} as const;
