it.each(["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"])(
  "runs every screen test without Intl.%s, which Hermes lacks",
  (constructorName) => {
    expect(Intl).not.toHaveProperty(constructorName);
  },
);
