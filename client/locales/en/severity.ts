export const severity = {
  title: "Severity",
  level: "Severity {{level}}, {{name}}",
  names: { 1: "Mild", 2: "Moderate", 3: "Intense", 4: "Unsafe", 5: "Crisis" },
  descriptions: {
    1: "Upset, but carries on with the activity",
    2: "Stops the activity, can still take in help",
    3: "Cannot take in help, nobody is at risk",
    4: "Someone could get hurt, or things break",
    5: "First aid is needed, or there is danger",
  },
} as const;
