import type { HelpPage } from "@/types/help";

const dailyLog: HelpPage = {
  title: "The daily log and reminder",
  summary: "Calm days, food, sleep and medication",
  sections: [
    {
      heading: "Log calm days too",
      keywords: "good quiet zero missed forgot",
      steps: ["Open the person and tap **Daily log**.", "Tap **No incidents**."],
      paragraphs: [
        "A day with nothing logged counts as unknown, not as calm. This one tap keeps the charts fair. If you miss a day, use the arrows to go back to it.",
      ],
    },
    {
      heading: "Food and sleep",
      keywords: "diet wheat dairy",
      paragraphs: [
        "Gluten is in wheat, barley and rye. Casein is in milk and foods made from it. Sleep means the night before. Fill in only what you want to follow.",
        "Each tap is saved at once. Tap a choice again to clear it. A blank is never counted as **None**.",
      ],
    },
    {
      heading: "Medication",
      keywords: "medicine tablet pill",
      paragraphs: [
        "Under **Medication**, tap **Add** to note a dose’s name, amount and time. **Same as last time** copies the latest doses. Nothing is ever filled in for you.",
      ],
    },
    {
      heading: "Set a daily reminder",
      keywords: "notification alert",
      steps: [
        "Open **Settings**.",
        "Turn on the switch under **Daily reminder**.",
        "Tap **Reminder time** to choose when.",
      ],
      paragraphs: [
        "It comes only on days when nothing has been logged for anyone, and it never shows a name. Tap it to open that day’s log.",
        "If it doesn’t arrive, check that your phone allows notifications from Ebbnote. An Android phone may send it late to save battery.",
      ],
    },
  ],
};

const notes: HelpPage = {
  title: "Notes",
  summary: "Write it down, and find it again",
  sections: [
    {
      heading: "Two kinds of note",
      keywords: "write limit long",
      paragraphs: [
        "An incident note is written inside an incident and stays with it. A general note is for anything else, such as a call with school. To write one, open **Notes** and tap **Add a note**.",
        "A note holds up to 50,000 characters. The counter turns red when it is full.",
      ],
    },
    {
      heading: "Find a note",
      paragraphs: [
        "Type any word or part of a word in **Search notes**. Capital letters don’t matter. From an incident note, tap **Open the incident** to see the rest of it.",
      ],
    },
    {
      heading: "Share or delete a note",
      keywords: "email remove",
      paragraphs: [
        "Open the note and tap the share button beside **Save**. Choose **Send by e-mail** or **Share as a text file**.",
        "The button at the far left deletes the note. Tap **Undo** straight away if you didn’t mean to.",
      ],
    },
  ],
};

const media: HelpPage = {
  title: "Photos and videos",
  summary: "Show what is hard to put into words",
  sections: [
    {
      heading: "Add a photo or video",
      keywords: "picture film record clip attach",
      paragraphs: [
        "In an incident, tap the camera button beside **Save**. For anything else, open **Media** and tap **Camera** or **Import**. What you import is listed under the date it was taken.",
        "A video can last up to 10 minutes, and recording stops by itself at that point. Film only when everyone is safe, and think about how the child would feel about who sees it.",
      ],
    },
    {
      heading: "Where they are kept",
      keywords: "storage full gps",
      paragraphs: [
        "Ebbnote keeps its own copy, without the location, so you can delete the original from your photo library. What you film here stays out of your library unless you save it there.",
        "The bottom of **Settings** shows how much space they use.",
      ],
    },
    {
      heading: "Share, save or delete",
      keywords: "email send gallery remove",
      paragraphs: [
        "Tap a picture in **Media** to e-mail it, share it, save it to your library or delete it. A video that is too large for e-mail opens your phone’s other ways to share. Deleting a photo or video can’t be undone.",
      ],
    },
    {
      heading: "If the camera won’t open",
      keywords: "permission denied access sound",
      paragraphs: [
        "Ebbnote asks before it first uses the camera, microphone or photos. If you said no, tap **Open settings** in the message and allow it there.",
      ],
    },
  ],
};

const individuals: HelpPage = {
  title: "People and settings",
  summary: "Who you track, dates and dark mode",
  sections: [
    {
      heading: "Add or edit a person",
      keywords: "child student pupil individual rename birthday",
      paragraphs: [
        "Tap **Add a person** on the first screen. A first name or initials is enough, or you can bring a name and photo in from your contacts.",
        "To change them, open the person, tap the three dots and choose **Edit person**.",
      ],
    },
    {
      heading: "Delete a person",
      keywords: "child remove erase data",
      paragraphs: [
        "Tap the three dots on their card and choose **Delete person**. All their incidents, logs, notes, photos and videos go too, and it can’t be undone. Backups and files you have already shared are not changed.",
      ],
    },
    {
      heading: "Dates, spelling and dark mode",
      keywords: "country language format theme clock week",
      paragraphs: [
        "In **Settings**, **Region** sets how dates and times look, the first day of the week and spelling. Your records stay the same.",
        "**Appearance** chooses light or dark, or follows your phone. Text size follows your phone too.",
      ],
    },
  ],
};

export const recordPages = { dailyLog, notes, media, individuals };
