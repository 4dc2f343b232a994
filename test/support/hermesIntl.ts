const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

// Code that uses any other member works in Node and Chromium, but throws on a phone.
Object.getOwnPropertyNames(Intl)
  .filter((name) => !HERMES_INTL_MEMBERS.includes(name))
  .forEach((name) => delete Intl[name]);
