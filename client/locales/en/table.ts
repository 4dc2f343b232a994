export const table = {
  columns: {
    date: { label: "Date", name: "date" },
    severity: { label: "Sev.", name: "severity" },
    location: { label: "Location", name: "location" },
    precipitators: { label: "Precipitators", name: "precipitators" },
    duration: { label: "Min", name: "duration in minutes" },
  },
  sortBy: {
    unsorted: "Sort by {{column}}",
    ascending: "Sort by {{column}}, now ascending",
    descending: "Sort by {{column}}, now descending",
  },
  filters: {
    title: "Filter incidents",
    severityTitle: "Filter by severity",
    dateRange: "Date range, {{range}}",
    more: "More",
    moreName: "More filters, {{count}} selected",
    missingDetails: "Needs details",
    show_one: "Show {{count, number}} incident",
    show_other: "Show {{count, number}} incidents",
  },
  row: {
    addDetails: "Add details",
    receivedFrom: "From {{name}}",
    dateWithYear: "{{date}} ’{{year}}",
    moreLabels: "{{label}} +{{count}}",
    underMinute: "<1",
  },
  empty: {
    title: "No incidents yet",
    message: "Each incident you add gets a row here, ready to sort and filter.",
    add: "Add the first incident",
  },
  noResults: {
    title: "No incidents match",
    message: "Try a longer date range or fewer filters.",
    showAll: "Show all incidents",
  },
  emptyList: {
    noMatches: { title: "No incidents here", message: "None of the saved incidents match." },
    complete: { title: "All filled in", message: "No incidents are waiting for details." },
  },
} as const;
