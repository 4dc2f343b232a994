export const incidentEditor = {
  drafts: {
    resume: "Resume",
    incident: {
      newTitle: "Unfinished incident",
      editTitle: "Unsaved changes to an incident",
      discardTitle: "Discard what you entered?",
      discardMessage: "Anything not yet saved is lost, including new photos and videos.",
    },
    note: {
      newTitle: "Unfinished note",
      editTitle: "Unsaved changes to a note",
      discardTitle: "Discard what you wrote?",
      discardMessage: "Anything not yet saved is lost.",
    },
  },
} as const;
