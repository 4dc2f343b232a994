import type { HelpPage } from "@/types/help";

const report: HelpPage = {
  title: "A report for an appointment",
  summary: "A PDF to print or send ahead",
  sections: [
    {
      heading: "Make a PDF report",
      keywords: "doctor clinician paediatrician meeting",
      steps: [
        "Open the person and tap the three dots.",
        "Tap **PDF report** and choose the dates.",
        "Tap **Share PDF** to send, save or print it.",
      ],
      paragraphs: [
        "If a new dose or plan started before those dates, tap **Include this change**. The report then shows the weeks before and after it.",
      ],
    },
    {
      heading: "What is in it",
      keywords: "a4 letter",
      paragraphs: [
        "The first page is enough for a short appointment. It shows how many days were logged, the trend, severity, the most common precipitators and locations, medication and changes.",
        "Later pages hold the other charts and explain how the figures were worked out. A list of every incident comes last, unless you turn it off. Your notes are left out unless you turn them on.",
        "The paper size follows your **Region**.",
      ],
    },
  ],
};

const spreadsheets: HelpPage = {
  title: "Spreadsheets",
  summary: "Export your records, or import older ones",
  sections: [
    {
      heading: "Export a CSV file",
      keywords: "download data",
      steps: [
        "Open the person, tap the three dots and choose **Export CSV**.",
        "Choose the dates, and **One row per incident** or **One row per day**.",
        "Tap **Export CSV**, then send or save the file.",
      ],
      paragraphs: [
        "It opens in Excel, Numbers and Google Sheets. It has only the start of each incident’s note and no photos or videos, so it is not a backup.",
      ],
    },
    {
      heading: "Import a spreadsheet",
      keywords: "abc excel history",
      steps: [
        "In your spreadsheet program, save the sheet as “CSV UTF-8”.",
        "Open **Settings**, tap **Import a spreadsheet** and pick the file.",
        "Say who it is for and check what each column means.",
        "Look over the preview, then import.",
      ],
      paragraphs: [
        "Nothing is added until the last step, and you can undo it straight afterwards. Importing the same file again adds nothing twice.",
      ],
    },
    {
      heading: "If some rows can’t be read",
      keywords: "import error limit",
      paragraphs: [
        "Each one is listed with its line number and the reason. Correct them in your spreadsheet and import it again. A file can be up to 30 MB and 100,000 rows.",
      ],
    },
  ],
};

const backup: HelpPage = {
  title: "Backup and restore",
  summary: "Keep a copy, or move to a new phone",
  sections: [
    {
      heading: "Make a backup",
      keywords: "save copy",
      steps: [
        "Open **Settings** and tap **Back up**.",
        "Choose a password and type it twice.",
        "Tap **Choose where to save**, pick a folder and wait for **Backup saved**.",
      ],
      paragraphs: [
        "Keep the file somewhere other than this phone, such as a computer or your own cloud drive. Backups are not automatic, so Ebbnote suggests a new one after 30 days.",
      ],
    },
    {
      heading: "Keep the password safe",
      keywords: "forgot forgotten reset encrypted",
      paragraphs: [
        "Nobody can recover a backup’s password, and the file won’t open without it. If you forget it while you still have your records, make a new backup.",
      ],
    },
    {
      heading: "Restore, or move to a new phone",
      keywords: "lost broken transfer",
      steps: [
        "Put the backup file where the phone can open it.",
        "Open **Settings**, tap **Restore** and pick the file.",
        "Type its password, check the preview and tap **Add to this phone**.",
      ],
      paragraphs: [
        "Restoring never deletes what is already on the phone, and restoring the same file again adds nothing twice.",
        "On a new phone, turn the daily reminder and the app lock on again if you use them.",
      ],
    },
  ],
};

const exchange: HelpPage = {
  title: "Logging with another caregiver",
  summary: "Combine records from home and school",
  sections: [
    {
      heading: "Send one person’s records",
      keywords: "teacher partner parent school sync share exchange two phones",
      steps: [
        "Open the person and tap the three dots.",
        "Tap **Send to another caregiver**.",
        "Choose whether to include notes, photos and videos. Add your name and a password.",
        "Tap **Send file**, and tell them the password another way.",
      ],
      paragraphs: ["The file holds no records of anyone else you track."],
    },
    {
      heading: "Add a file you were sent",
      keywords: "receive merge combine",
      paragraphs: [
        "Save the file on your phone, then open **Settings** and tap **Restore**. The first time, you confirm that it is the same child. Their incidents show who sent them.",
        "The phones don’t update each other by themselves, so swap files as often as you like. Nothing is doubled.",
      ],
    },
    {
      heading: "If you both changed something",
      keywords: "conflict",
      paragraphs: [
        "A note keeps both texts. Daily logs are combined when they agree. For anything else, you see both versions and choose. Something you deleted comes back only if you ask for it.",
      ],
    },
  ],
};

export const sharingPages = { report, spreadsheets, backup, exchange };
