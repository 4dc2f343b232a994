export const individualEditor = {
  addTitle: "Add a person",
  editTitle: "Edit person",
  name: "Name",
  nameHint: "A first name or initials is enough.",
  birthDate: "Date of birth",
  birthDateEmpty: "Optional",
  deletion: {
    title: "Delete person",
    question: "Delete {{name}}?",
    message: "This also deletes {{records}} from this phone. It can’t be undone.",
    emptyMessage: "Nothing has been logged for them. This can’t be undone.",
    backUpFirst: "Back up first",
    inProgress: "Deleting…",
    deleted: "{{name}} was deleted",
  },
  severityDescriptions: {
    title: "Severity levels",
    introduction:
      "Say what each level looks like for {{name}}. Your words are shown while logging, so everyone rates alike. A blank level keeps the usual description.",
    saved: "Descriptions saved",
  },
} as const;
