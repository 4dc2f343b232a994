import { loggingPages } from "./helpPages/logging";
import { patternPages } from "./helpPages/patterns";
import { privacyPages } from "./helpPages/privacy";
import { recordPages } from "./helpPages/records";
import { sharingPages } from "./helpPages/sharing";

export const help = {
  title: "Help",
  search: "Search help",
  disclaimer:
    "Ebbnote keeps records and gives no medical advice. If anyone is in danger, call your emergency number.",
  groups: {
    logging: "Day to day",
    patterns: "Seeing patterns",
    sharing: "Sharing and keeping safe",
  },
  nextPage: "Read next",
  noResultsTitle: "Nothing found",
  noResultsMessage: "Try one simple word, such as “timer”, “sleep” or “backup”.",
  showAll: "Show all topics",
  dayMarkers: {
    incidents: { term: "A numbered dot", definition: "The highest severity that day" },
    noIncidents: { term: "A check mark", definition: "Logged, with no incidents" },
    notLogged: { term: "A dashed ring, or no mark", definition: "Nothing was logged" },
  },
  pages: { ...loggingPages, ...recordPages, ...patternPages, ...sharingPages, ...privacyPages },
} as const;
