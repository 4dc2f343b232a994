export const report = {
  screen: {
    title: "PDF report",
    introduction: "A one-page summary for an appointment, then charts and comparisons.",
    earlierIntervention: "This change started on {{date}}, so these dates leave it out.",
    includeIntervention: "Include this change",
    extras: "Also include",
    incidents: "List of incidents",
    incidentsDescription: "When, where and what happened",
    notes: "Notes",
    notesDescription:
      "Every note from these dates, in full. Whoever gets the report can read them.",
    notLogged: "The report will have no figures for these dates. Try a longer date range.",
    tooLongTitle: "Too many incidents to list",
    tooLongMessage:
      "A report can list up to {{maxCount, number}}. Choose a shorter date range, or switch off the list and notes.",
    preparing: "Preparing the report",
    submit: "Share PDF",
  },
  header: {
    title: "Behaviour report",
    titleWithBirthDate: "Behaviour report · Born {{date}}, age {{age}}",
    createdOn: "Made with Ebbnote on {{date}}",
  },
  summary: {
    loggedDays: "Days logged",
    top: "Top {{shownCount}} of {{totalCount}}",
    allRecords: "Across all records",
    noIncidents: {
      title: "No incidents in this period.",
      message: "This covers the logged days only.",
    },
    notLogged: {
      title: "Nothing was logged in this period.",
      message: "That does not mean there were no incidents.",
    },
  },
  medication: {
    title: "Medication",
    detailsTitle: "All medication",
    caption:
      "One line for each daily dose, shaded on the days it was logged. Dates line up with the chart.",
    empty: "No medication was logged in this period.",
    omitted: "{{count, number}} more under “All medication”: {{names}}",
    dose_one: "{{amount}}",
    dose_other: "{{amount}} × {{count}}",
    noAmount: "amount not logged",
    days_one: "{{dates}} · {{count, number}} day",
    days_other: "{{dates}} · {{count, number}} days",
  },
  interventions: {
    detailsTitle: "Before and after",
    introduction:
      "Incidents per week in the 8 weeks before each change and the 4 weeks after it, even outside this report’s dates.",
    empty: "No changes were recorded in this period.",
    omitted: "{{count, number}} earlier, under “Before and after”:",
    overlap_one: "One other change was made in these weeks.",
    overlap_other: "{{count, number}} other changes were made in these weeks.",
  },
  patterns: { title: "When, what and where", fromTime: "from {{time}}" },
  responses: {
    followUpTitle: "After the commonest precipitator",
    caveatTitle: "Reading these tables",
  },
  factors: {
    introduction: "The three comparisons draw on all records, even outside this report’s dates.",
    intakeCaption: "{{dates}}. No square means not filled in.",
    intakeTitle: "Gluten and casein days in this period",
  },
  columns: {
    incidents: "Incidents",
    medianDuration: "Typical length",
    start: "Started",
    severityAndDuration: "Severity, length",
  },
  records: {
    incidentsTitle: "List of incidents",
    notesTitle: "Notes",
    generalNote: "General note",
  },
  method: {
    title: "Method",
    source: {
      title: "Source",
      text: "Caregivers logged these records in everyday life. They show what was logged, not why it happened, and are not a functional assessment or a diagnosis.",
    },
    days: {
      title: "Logged days",
      text: "A day is logged when it has an incident or a daily log. Any other day is missing, never zero. A daily rate is given only when at least three quarters of the days since the first record are logged.",
    },
    counts: {
      title: "Counts",
      text: "An incident can have several labels or none, so percentages need not add up to 100. Typical length is the median of the lengths that were logged.",
    },
    medication: {
      title: "Medication",
      text: "Doses are as written in the daily log; “× 2” means twice that day. A gap means that the dose was not logged, which may not mean that it was missed.",
    },
    factors: {
      title: "Food and sleep",
      text: "Mantel-Haenszel rate ratio over completed {{blockDayCount}}-day blocks, with weekdays and weekends apart. The variance is the largest of the Poisson, quasi-Poisson and Newey-West estimates. A pattern needs a Holm-adjusted p of {{factorLevel}} or less. Factors are not adjusted for each other.",
    },
    interventions: {
      title: "Changes",
      text: "The same estimator compares the {{afterDayCount}} days from a change with the {{beforeDayCount}} days before it, and needs a p of {{interventionLevel}} or less. There is no control period, so it cannot show what caused a difference.",
    },
    scaleTitle: "Severity scale",
    scaleCaption: "Rates the worst moment. It is descriptive, not a validated instrument.",
  },
} as const;
