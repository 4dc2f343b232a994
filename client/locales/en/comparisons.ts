export const comparisons = {
  factors: {
    gluten: {
      title: "Gluten",
      name: "gluten",
      exposed: "with gluten",
      unexposed: "without gluten",
    },
    casein: {
      title: "Casein",
      name: "casein",
      exposed: "with casein",
      unexposed: "without casein",
    },
    sleep: {
      title: "Sleep",
      name: "poor sleep",
      exposed: "after poor sleep",
      unexposed: "after OK or good sleep",
    },
  },
  insufficientData: "Not enough to compare yet",
  requirements: {
    elapsedDays: "{{actualCount}} of {{requiredCount}} days since the first record",
    exposedDays: "{{actualCount}} of {{requiredCount}} days {{exposed}} logged",
    unexposedDays: "{{actualCount}} of {{requiredCount}} days {{unexposed}} logged",
    incidents: "{{actualCount}} of {{requiredCount}} incidents on the days compared",
    switches: "{{actualCount}} of {{requiredCount}} switches between the two kinds of day",
  },
  countsOnly: {
    title: "Counts only",
    message: "One kind of day has no incidents, so the two can’t be compared fairly.",
  },
  noPattern: { title: "No clear difference so far", message: "This does not rule one out." },
  pattern: {
    more: "More incidents were logged on days {{exposed}}",
    fewer: "Fewer incidents were logged on days {{exposed}}",
    message:
      "This is a pattern, not proof of a cause. Talk to a clinician before changing diet or medicine.",
  },
  groupCounts_one: "{{incidents}} on {{count, number}} day",
  groupCounts_other: "{{incidents}} on {{count, number}} days",
  coOccurrence:
    "Days {{exposed}} usually had {{others}} too, so this comparison can’t tell them apart.",
  estimate: "Rate ratio {{ratio}} (95% interval {{lower}} to {{upper}}).",
  intervalExcludesOne:
    "This interval leaves out 1, but that often happens by chance when records are checked again and again. Ebbnote uses a stricter test, and this result does not pass it.",
  periods: {
    before: "Before",
    after: "After",
    rate: "{{period}}: {{rate}} a day ({{coverage}}).",
    counts: "{{period}}: {{counts}} ({{coverage}}).",
    notLogged: "{{period}}: no days logged.",
  },
  interventionStates: {
    waiting: "Too soon to compare",
    countsOnly: "Not enough to compare",
    ordinary: "This could be ordinary ups and downs",
    significant: "This is a bigger change than the usual ups and downs",
  },
  interventionDirections: {
    more: "More incidents were logged afterwards.",
    fewer: "Fewer incidents were logged afterwards.",
  },
  waiting_one: "Keep logging, and check again tomorrow.",
  waiting_other: "Keep logging, and check again in {{count}} days.",
  periodRequirements: {
    loggedDaysBefore: "It needs {{requiredCount}} logged days before, and has {{actualCount}}.",
    loggedDaysAfter: "It needs {{requiredCount}} logged days after, and has {{actualCount}}.",
    incidents: "It needs {{requiredCount}} incidents in all, and has {{actualCount}}.",
  },
  periodWithoutIncidents: "One of the two periods has no incidents, so only counts are shown.",
  overlap: "Also changed in these weeks: {{labels}}.",
  regressionToMean: "Changes often start in a hard spell, which often eases anyway.",
  card: {
    title: "Days with and without",
    description: "Uses all your records, whatever dates or filters you choose",
    openHint: "Shows the counts",
  },
  detail: {
    countsTitle: "The counts",
    comparedDays: "Days compared, {{dates}}",
    allDays: "Every day with this filled in so far",
    group: "Days {{name}}",
    rate: "{{rate}} a day",
    requirementsTitle: "Progress so far",
    requirementsDescription:
      "A day counts here only when the same four weeks also have the other kind of day, weekday for weekday and weekend for weekend. So these numbers can be lower than what you have logged.",
    keepLogging: "Keep filling in the daily log, on calm days too.",
    estimateTitle: "For your clinician",
    estimateDescription:
      "The ratio divides the rate on days {{exposed}} by the rate on days {{unexposed}}. A ratio of 1 means no difference.",
    selectionBias: "A ratio that stands out enough to be shown is often larger than the true one.",
    methodTitle: "How days are compared",
    method:
      "Days are compared within the same four weeks, weekdays with weekdays and weekends with weekends. Days where this was not filled in are left out. The result updates each time another four weeks are complete.",
  },
} as const;
