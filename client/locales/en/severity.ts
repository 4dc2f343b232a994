export const severity = {
  title: "Severity",
  level: "Severity {{level}}, {{name}}",
  names: {
    level1: "Mild",
    level2: "Moderate",
    level3: "Intense",
    level4: "Unsafe",
    level5: "Crisis",
  },
  descriptions: {
    level1: "Upset, but carries on with the activity",
    level2: "Stops the activity, can still take in help",
    level3: "Cannot take in help, nobody is at risk",
    level4: "Someone could get hurt, or things break",
    level5: "First aid is needed, or there is danger",
  },
} as const;
