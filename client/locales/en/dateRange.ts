export const dateRange = {
  title: "Date range",
  from: "From",
  to: "To",
  custom: "Or choose the dates",
  apply: "Use these dates",
  presets: {
    "7days": "Last 7 days",
    "30days": "Last 30 days",
    "4weeks": "Last 4 weeks",
    "8weeks": "Last 8 weeks",
    "6months": "Last 6 months",
    year: "Last 12 months",
    all: "All time",
  },
} as const;
