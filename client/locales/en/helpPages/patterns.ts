import type { HelpPage } from "@/types/help";

const records: HelpPage = {
  title: "The calendar and table",
  summary: "Look back at a day, or sort every incident",
  sections: [
    {
      heading: "Read the calendar",
      keywords: "dot tick check ring circle colour month",
      paragraphs: [
        "The marks above show on the **Calendar** and on each person’s card. A small flag is the day a change started, such as a new medicine.",
        "Tap a day in the calendar to see its incidents and daily log. Tap the month’s name to jump to any date.",
      ],
    },
    {
      heading: "Sort and filter the table",
      keywords: "list find search",
      paragraphs: [
        "In the **Table**, tap a column’s heading to sort by it, and tap again to reverse the order. On a small screen or with large text, tap **Sort by** instead. The buttons at the top narrow the list by date, severity or category. Tap a row to open that incident.",
      ],
    },
  ],
};

const charts: HelpPage = {
  title: "Reading the charts",
  summary: "What each chart in Stats is telling you",
  sections: [
    {
      heading: "Start at the top",
      keywords: "graph statistics median rate range",
      paragraphs: [
        "Open **Stats** and choose a period. Use **Filter** to look at one behaviour, precipitator or location. Tap a bar or a square to see the incidents behind it.",
        "Scroll for every chart, or tap **Responses**, **Food and sleep**, **Patterns** or **Changes** to go straight there.",
        "The **typical length** is the middle one: half were shorter and half were longer. The figure **per logged day** shows once at least three quarters of the days are logged.",
      ],
    },
    {
      heading: "Incidents per week",
      keywords: "trend month",
      paragraphs: [
        "Each bar is one week, or a longer stretch when the period is long. Weeks that are cut short or not logged are marked, so they don’t look calmer than they were. A labelled line shows when a change started.",
        "One high or low bar means little. Look for several in a row.",
      ],
    },
    {
      heading: "Incidents by severity",
      keywords: "histogram",
      paragraphs: [
        "There is one bar for each of the five levels. The same number of incidents at lower levels can still be a real improvement.",
      ],
    },
    {
      heading: "Precipitators, locations and behaviours",
      keywords: "stacked trigger percent",
      paragraphs: [
        "A longer bar means more incidents, and its colours split them by severity. An incident counts once for each choice you tapped, so percentages can add up to more than 100.",
        "A place may come first only because you spend the most time there.",
      ],
    },
    {
      heading: "Responses, mitigators and resolutions",
      keywords: "works best effective",
      paragraphs: [
        "These show how often each was used, not how well it worked. Harder incidents last longer and get more responses, so a long typical length does not mean that a response made things worse.",
      ],
    },
    {
      heading: "Gluten and casein days",
      keywords: "food diet dairy",
      paragraphs: [
        "Each day’s incidents sit above squares for what was eaten. A stronger colour means more of it. Days you didn’t fill in look different from days with none.",
      ],
    },
    {
      heading: "When they happen",
      keywords: "heat map hour",
      paragraphs: [
        "Rows are days of the week and columns are times of day. A stronger colour means more incidents. Incidents without a time are left out.",
      ],
    },
    {
      heading: "Common sequences",
      keywords: "abc",
      paragraphs: [
        "Each line shows what came just before, what you saw and what you did, for the ones that appear together most often. **After a precipitator** lets you pick one and see what was tried next.",
      ],
    },
  ],
};

const comparisons: HelpPage = {
  title: "Comparisons and Changes",
  summary: "Food, sleep, and before and after something new",
  sections: [
    {
      heading: "Days with and without",
      keywords: "diet food",
      paragraphs: [
        "Under **Food and sleep** in **Stats**, Ebbnote compares days with and without gluten, casein and poor sleep. It uses all your records, whichever period you have chosen, and updates every four weeks. Tap a result to see its counts.",
      ],
    },
    {
      heading: "What the results mean",
      keywords: "pattern cause significant",
      paragraphs: [
        "**Not enough to compare yet**: it needs at least eight weeks of records, 10 days of each kind and 20 incidents. It tells you what is missing.",
        "**No clear difference so far**: any gap could be chance. This does not rule one out.",
        "More or fewer incidents were logged: chance is an unlikely reason, but it is still not proof of a cause. Talk to a clinician before changing diet or medicine.",
      ],
    },
    {
      heading: "Mark a change",
      keywords: "intervention medication dose therapy plan",
      steps: [
        "Open the person and tap the three dots.",
        "Tap **Changes**, then **Add a change**.",
        "Say what began and when, such as a new medicine, diet, support plan or school.",
      ],
      paragraphs: ["It then shows on the calendar and the weekly chart."],
    },
    {
      heading: "Before and after",
      keywords: "worked working helped",
      paragraphs: [
        "Four weeks after a change, Ebbnote compares those weeks with the eight before. It says whether the difference is bigger than the usual ups and downs. Most days need to be logged, calm ones included.",
        "It can’t say that the change was the reason. Changes often start in a hard spell, which often eases anyway.",
      ],
    },
  ],
};

const medicalAdvice: HelpPage = {
  title: "What Ebbnote can’t tell you",
  summary: "It keeps records, and does not diagnose",
  sections: [
    {
      heading: "No medical advice",
      keywords: "diagnosis autism adhd treatment disclaimer",
      paragraphs: [
        "Ebbnote gives no medical advice. It shows what was logged. It can’t diagnose a condition, say why something happens or recommend a treatment.",
        "Talk to a doctor before you start, stop or change a medicine or diet.",
      ],
    },
    {
      heading: "If you are worried",
      keywords: "crisis urgent",
      paragraphs: [
        "If anyone is badly hurt or in danger, call your emergency number. Logging can wait.",
        "If behaviour changes suddenly, or something just feels wrong, contact a doctor. You don’t need a chart first.",
      ],
    },
  ],
};

export const patternPages = { records, charts, comparisons, medicalAdvice };
