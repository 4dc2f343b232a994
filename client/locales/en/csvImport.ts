export const csvImport = {
  title: "Import a spreadsheet",
  step: "Step {{stepNumber}} of {{stepCount}}",
  choose: "Choose",
  rowCount_one: "{{count, number}} row",
  rowCount_other: "{{count, number}} rows",
  progress: {
    reading: "Reading the file",
    checking: "Checking the rows",
    importing: "Importing",
    undoing: "Undoing the import",
  },
  file: {
    title: "Bring your history with you",
    message:
      "Choose the behaviour log or ABC sheet that you or the school already keep, saved as a CSV file.",
    helpTitle: "How to save as CSV",
    help: "Excel: File › Save As › CSV UTF-8\nNumbers: File › Export To › CSV\nGoogle Sheets: File › Download › CSV",
    privacyTitle: "You check everything first",
    privacy: "The file stays on this phone, and nothing is added until you say so.",
    choose: "Choose a CSV file",
    chooseAnother: "Choose another file",
  },
  fileErrors: {
    fileTooLarge: {
      title: "This file is too large",
      message:
        "Ebbnote can import up to {{maxMegabytes}} MB at a time. Split the sheet into smaller files.",
    },
    tooManyRows: {
      title: "This file has too many rows",
      message:
        "Ebbnote can import up to {{maxRowCount, number}} rows at a time. Split the sheet into smaller files.",
    },
    workbook: {
      title: "This isn’t a CSV file",
      message:
        "It looks like an Excel or Numbers workbook, or a zip file. Save the sheet as CSV UTF-8 and choose that.",
    },
    notUtf8: {
      title: "Ebbnote can’t read this file",
      message: "Open it in your spreadsheet program and save it again as CSV UTF-8.",
    },
    noRows: {
      title: "There are no rows in this file",
      message: "Check that you saved the sheet that lists the incidents.",
    },
    noDateColumn: { title: "No dates found", message: "Choose the column that holds the date." },
    dayExport: {
      title: "This file has one row per day",
      message:
        "It doesn’t hold the incidents themselves. Export again with “One row per incident”.",
    },
    malformed: {
      title: "This doesn’t read as a CSV file",
      message:
        "Its rows or quotation marks are broken. Open it in your spreadsheet program and save it again as CSV UTF-8.",
    },
  },
  individuals: {
    title: "Who is this about?",
    soleDescription: "The file has no names, so every row goes to the person you choose.",
    namesDescription: "Match each name in the file to someone in Ebbnote.",
    unnamed: "Rows without a name",
    new: "Add as a new person",
    skipped: "Leave out",
    addRemaining: "Add the rest as new",
    skipRemaining: "Leave out the rest",
    addIndividual: "Add a person",
    required: "Choose who each row is about.",
    allSkipped: "Choose at least one person to import.",
  },
  columns: {
    title: "Check the columns",
    description:
      "Tap a column to change where it goes. Anything extra is kept in the incident’s note.",
    untitled: "Column {{columnNumber}}",
    noValues: "Empty",
    sheetDescription: "Where should this column go?",
    fields: {
      individual: "Name",
      date: "Date",
      time: "Time",
      endTime: "End time",
      duration: "Duration",
      severity: "Severity",
      behaviour: "Behaviours",
      precipitator: "Precipitators",
      location: "Location",
      response: "Responses",
      mitigator: "Mitigators",
      resolution: "Resolution",
      gluten: "Gluten",
      casein: "Casein",
      medications: "Medications",
      note: "Note",
      ignored: "Leave out",
    },
  },
  questions: {
    title: "Check what it means",
    description: "Every sheet is a little different, so Ebbnote asks instead of guessing.",
    required: "Answer each question to continue.",
    dateOrder: {
      title: "Which date is {{example}}?",
      description: "Your answer applies to the whole column.",
      dayFirst: "Day first",
      monthFirst: "Month first",
      yearFirst: "Year first",
      invalid: "It’s a mistake",
      suggested: "{{order}}, as is usual in your region",
    },
    dayPeriod: {
      title: "When is {{example}}?",
      description:
        "Your answer applies to times from 1:00 to 6:59 without am or pm. Times from 7:00 to 11:59 are read as morning.",
      pm: "Afternoon or evening",
      am: "Night or early morning",
    },
    durationFormat: {
      title: "How long is {{example}}?",
      description: "Your answer applies to every duration written this way.",
      hoursMinutes: "Hours and minutes",
      minutesSeconds: "Minutes and seconds",
    },
    severityScale: {
      title: "Match the severities",
      description:
        "Ebbnote’s scale runs from 1 to 5. If the sheet’s stops at 3, its 3 may be a 4 or 5 here.",
      value: "“{{text}}”",
      sheetTitle: "What does “{{text}}” mean?",
    },
    defaultSeverity: {
      title: "Rows without a severity",
      requiredDescription:
        "Every incident needs one. Choose the level that fits most of them. You can change any incident later.",
      optionalDescription: "Choose a level for these rows, or they will be left out.",
      value: "No severity",
    },
    leaveOut: "Leave these rows out",
  },
  preview: {
    title: "Ready to import",
    emptyTitle: "Nothing new to import",
    newCount_one: "{{count, number}} new incident",
    newCount_other: "{{count, number}} new incidents",
    newIndividuals: "New in Ebbnote: {{names}}.",
    newDailyLogs_one: "{{count, number}} daily log with food or medication is added too.",
    newDailyLogs_other: "{{count, number}} daily logs with food or medication are added too.",
    keptDailyLogs_one:
      "{{count, number}} day already has a daily log. It stays as it is, so the file’s food and medication for it are not used.",
    keptDailyLogs_other:
      "{{count, number}} days already have a daily log. They stay as they are, so the file’s food and medication for them are not used.",
    duplicates_one: "{{count, number}} row is already in Ebbnote and won’t be added again.",
    duplicates_other: "{{count, number}} rows are already in Ebbnote and won’t be added again.",
    excludedRows_one: "{{count, number}} row is about someone you left out.",
    excludedRows_other: "{{count, number}} rows are about people you left out.",
    unknownTimes_one: "{{count, number}} row has no time and will show as “Time unknown”.",
    unknownTimes_other: "{{count, number}} rows have no time and will show as “Time unknown”.",
    overflowRows_one:
      "{{count, number}} row has text that doesn’t fit a category, time or duration. It is kept in the note.",
    overflowRows_other:
      "{{count, number}} rows have text that doesn’t fit a category, time or duration. It is kept in their notes.",
    overflowLabels_one:
      "{{count, number}} rarely used label goes into the notes instead of becoming a category.",
    overflowLabels_other:
      "{{count, number}} rarely used labels go into the notes instead of becoming categories.",
    skippedRows_one: "{{count, number}} title, heading or total row is skipped.",
    skippedRows_other: "{{count, number}} title, heading or total rows are skipped.",
    sampleTitle: "The first rows",
    labelsTitle: "New categories",
    labelsDescription:
      "These will be added to your lists. Turn one off to keep its text in the note instead.",
    errorsTitle_one: "{{count, number}} row can’t be read",
    errorsTitle_other: "{{count, number}} rows can’t be read",
    errorsDescription: "You can fix the sheet and import it again. Nothing is added twice.",
    line: "Line {{lineNumber}}",
    submit_one: "Import {{count, number}} incident",
    submit_other: "Import {{count, number}} incidents",
  },
  rowErrors: {
    unbalancedQuote: "A quotation mark is missing or out of place.",
    extraCells: "It has more cells than there are headings, starting with “{{value}}”.",
    missingDate: "It has no date.",
    missingYear: "The date “{{value}}” has no year.",
    invalidDate: "“{{value}}” isn’t a date.",
    invalidTime: "“{{value}}” isn’t a time.",
    futureStart: "“{{value}}” is in the future.",
    durationOutOfRange: "The duration “{{value}}” isn’t between 0 and 600 minutes.",
    missingSeverity: "It has no severity.",
    unknownSeverity: "The severity “{{value}}” isn’t matched to a level.",
    noDetails: "It has a date but no incident.",
    noteTooLong: "Its note is longer than 50,000 characters.",
  },
  result: {
    title_one: "{{count, number}} incident imported",
    title_other: "{{count, number}} incidents imported",
    message: "Have a look, then come back here to undo the import if anything seems wrong.",
    openStats: "See {{name}}’s stats",
    undo: "Undo import",
    undoTitle: "Undo this import?",
    undoMessage:
      "This removes the imported incidents, with anything you have added to them since. Your other records stay as they are.",
    undoConfirm: "Remove the incidents",
    undone: "Import undone",
  },
} as const;
