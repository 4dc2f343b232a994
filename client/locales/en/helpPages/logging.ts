import type { HelpPage } from "@/types/help";

const logging: HelpPage = {
  title: "Logging an incident",
  summary: "Two taps now, and the details later",
  sections: [
    {
      heading: "In the moment",
      keywords: "quick fast add record tantrum meltdown outburst shortcut",
      steps: [
        "Tap **Log now** on the person’s card.",
        "Tap how hard it was. It is saved with the time.",
      ],
      paragraphs: ["You can also press and hold the Ebbnote icon on your phone’s home screen."],
    },
    {
      heading: "Use the timer",
      keywords: "stopwatch duration length long",
      steps: [
        "Tap **Start timer** as it begins.",
        "Tap **Stop** when it is over, then tap how hard it was.",
      ],
      paragraphs: [
        "You can put the phone away. The timer keeps going, even if Ebbnote closes. If it is left on for more than 10 hours, you are asked how long the incident really lasted.",
      ],
    },
    {
      heading: "Add the details later",
      keywords: "edit change past yesterday earlier",
      paragraphs: [
        "Tap **Add details** straight after saving, or come back when things are calmer. The person’s card shows how many incidents still need details.",
        "For something that happened earlier, open the person and tap **Add incident**. Only the severity is needed. Fill in as much of the rest as is useful.",
        "If the same thing happens again, open the incident, tap the three dots and choose **Log another like this**.",
      ],
    },
    {
      heading: "If you are interrupted",
      keywords: "draft unfinished unsaved lost crash",
      paragraphs: [
        "What you enter is kept as a draft while you go. If Ebbnote closes before you save, tap **Resume** on the person’s card. A draft is not counted in any chart until you save it.",
      ],
    },
    {
      heading: "Undo a mistake",
      keywords: "delete remove wrong child accident",
      paragraphs: [
        "After a quick log, or after deleting an incident or a note, **Undo** shows for about 10 seconds. A deleted incident comes back with its notes, photos and videos.",
        "Later on, open the incident and tap the three dots. Choose **Delete incident**, or **Move to someone else** if you logged it for the wrong person.",
      ],
    },
  ],
};

const severity: HelpPage = {
  title: "The severity scale",
  summary: "What the five levels mean",
  sections: [
    {
      heading: "Rate the hardest moment",
      keywords: "level mild moderate intense unsafe crisis colour number",
      paragraphs: [
        "Choose the level that fits the hardest point, even if it was brief. If you are between two, go with your first thought. You can change it later.",
        "The level says how hard it was. It is no judgement of the child, or of you.",
      ],
    },
    {
      heading: "Put it in your own words",
      keywords: "description customise",
      steps: [
        "Open the person and tap the three dots.",
        "Tap **Describe severity levels**.",
        "Write what each level looks like for them.",
      ],
      paragraphs: ["Your words show while you log, so that everyone rates in the same way."],
    },
    {
      heading: "Why there is no average",
      paragraphs: [
        "A mild incident and a crisis are not the same as two in the middle, so Ebbnote counts each level separately. The scale describes what you saw. It is not a clinical test.",
      ],
    },
  ],
};

const categories: HelpPage = {
  title: "The six kinds of category",
  summary: "The choices you tap while logging",
  sections: [
    {
      heading: "Which is which?",
      keywords: "trigger cause antecedent consequence abc",
      paragraphs: [
        "A behaviour is what you saw or heard, and the location is where you were. A precipitator is what came just before. It may not be the cause, so there is no need to be sure.",
        "A response is what you did, whether it helped or not. A mitigator is whatever seemed to help. The resolution is how it ended.",
        "Pick one location and one resolution, and as many of the others as you like. Any of them can stay empty.",
      ],
    },
    {
      heading: "Add your own",
      keywords: "new custom categories",
      paragraphs: [
        "Tap **Add your own** under any list while you log. Nothing you have entered is lost. The lists are the same for everyone you track.",
      ],
    },
    {
      heading: "Rename, reorder or remove",
      keywords: "delete archive hide icon",
      steps: [
        "Open **Settings**, then **Categories**.",
        "Choose one of the six lists.",
        "Tap a choice to change it, or drag its handle to move it.",
      ],
      paragraphs: [
        "A new name shows on past incidents too. A choice that has been used is hidden rather than deleted, so your records and charts keep it. You can restore it at any time.",
      ],
    },
  ],
};

export const loggingPages = { logging, severity, categories };
