export const contacts = {
  title: "Import from contacts",
  search: "Search contacts",
  nameless: "No name",
  enterManually: "Type the name instead",
  limitedTitle: "You’ve shared only some contacts",
  limitedMessage: "Can’t see the person? Choose more contacts to share with Ebbnote.",
  chooseMore: "Choose more",
  emptyTitle: "No contacts to show",
  emptyMessage: "You can add the person by typing their name.",
  noResultsTitle: "No contacts match",
  noResultsMessage: "Check the spelling, or try a first name.",
} as const;
