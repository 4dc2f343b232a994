import type { HelpPage } from "@/types/help";

const appLock: HelpPage = {
  title: "App lock",
  summary: "For a phone that other people pick up",
  sections: [
    {
      heading: "Turn it on",
      keywords: "face id touch pin password biometric",
      steps: [
        "Open **Settings**, then **App lock**.",
        "Turn on **Lock Ebbnote**.",
        "Confirm with your face, fingerprint or phone passcode.",
      ],
    },
    {
      heading: "What it covers",
      paragraphs: [
        "Ebbnote locks whenever you leave it, and its preview is hidden when you switch apps. On Android, screenshots are blocked too.",
        "You may be asked to unlock after picking a photo or sharing a file. Timers keep running, and nothing you typed is lost.",
      ],
    },
    {
      heading: "You can’t be locked out",
      keywords: "forgot forgotten",
      paragraphs: [
        "There is no separate code, so anyone who can unlock your phone can unlock Ebbnote. If you remove the phone’s passcode, the app lock turns itself off.",
      ],
    },
  ],
};

const privacy: HelpPage = {
  title: "Sharing and privacy",
  summary: "Nothing leaves this phone unless you send it",
  sections: [
    {
      heading: "Everything stays on this phone",
      keywords: "data offline icloud google sync secure",
      paragraphs: [
        "There is no account, no advertising and no tracking. Ebbnote works without the internet, and the people who make it can’t see your records.",
        "Your records are left out of your phone’s own cloud backup too. Use **Back up** in **Settings** so that a lost phone doesn’t take them with it.",
      ],
    },
    {
      heading: "Which way should I share?",
      keywords: "send email",
      paragraphs: [
        "For an appointment, use the **PDF report**. For someone who works in spreadsheets, use **Export CSV**. For someone who also has Ebbnote, use **Send to another caregiver**. To find all three, open the person and tap the three dots.",
      ],
    },
    {
      heading: "Before you send",
      keywords: "sibling names encrypted",
      paragraphs: [
        "Anyone who gets a report, spreadsheet, note, photo or video can open it and pass it on. You can’t take it back.",
        "Ebbnote warns you when the text names another person you track. It can’t check nicknames, photos or videos, so have a quick look yourself.",
      ],
    },
  ],
};

export const privacyPages = { appLock, privacy };
