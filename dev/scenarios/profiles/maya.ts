import type { Profile } from "./types";

export const MAYA_PROFILE: Profile = {
  name: "Maya",
  ageDays: 2790,
  incidentsPerDay: { weekday: 1.8, weekend: 1.1 },
  poorSleepRateRatio: 2.3,
  medications: [
    { name: "Melatonin", dose: "2 mg", time: "19:00", startDaysAgo: Infinity },
    { name: "Vitamin D", dose: "10 mcg", time: "07:30", startDaysAgo: 90 },
  ],
  interventions: [
    { daysAgo: 115, kind: "school", label: "Moved to a quieter table", rateRatio: 1 },
    { daysAgo: 42, kind: "supportPlan", label: "Started a picture timetable", rateRatio: 0.45 },
  ],
  situations: [
    {
      weights: { weekday: 3, weekend: 0.3 },
      hourRange: [7, 8.5],
      typicalSeverity: 2.2,
      labels: {
        location: ["Home", "Car or bus"],
        precipitator: ["Transition", "Asked to do something", "Tired, hungry or in pain"],
        behaviour: ["Dropping to the floor", "Crying", "Shouting"],
        response: ["Showed pictures or signs", "Offered a choice", "Spoke calmly"],
        mitigator: ["Comfort item", "Music or video", "Time"],
        resolution: ["Carried on with help", "Back to the activity"],
      },
      notes: [
        "The seam in her sock was bothering her. Fine once we turned it inside out.",
        "Wanted to finish her drawing before shoes. We were late and I skipped the five-minute warning.",
        "Roadworks, so we went a different way to school. She noticed straight away.",
      ],
    },
    {
      weights: { weekday: 3, weekend: 0 },
      hourRange: [10, 12],
      typicalSeverity: 2.4,
      labels: {
        location: ["Classroom"],
        precipitator: ["Asked to do something", "Change of plan", "Not understood"],
        behaviour: ["Going quiet or still", "Crying", "Throwing things"],
        response: ["Paused the task", "Gave space", "Showed pictures or signs"],
        mitigator: ["Quiet place", "Headphones", "Movement"],
        resolution: ["Back to the activity", "Showed what they needed", "Another adult took over"],
      },
      notes: [
        "From Mrs Okafor: supply teacher today and PE was moved. Maya sat in the book corner, then joined in for maths.",
        "Pushed the handwriting sheet off the table. Used her break card afterwards without being reminded.",
        "Fire alarm test that nobody had warned her about.",
      ],
    },
    {
      weights: { weekday: 5, weekend: 0 },
      hourRange: [15.3, 17.5],
      typicalSeverity: 3.2,
      labels: {
        location: ["Home", "Car or bus", "Playground or park"],
        precipitator: ["Transition", "Tired, hungry or in pain", "Told no or wait"],
        behaviour: ["Crying", "Shouting", "Hitting, kicking or biting", "Hurting self"],
        response: ["Stayed close", "Gave space", "Made the area safe"],
        mitigator: ["Quiet place", "Food or drink", "Hug they chose"],
        resolution: ["Rested or slept", "Did something else", "Showed what they needed"],
      },
      notes: [
        "School said she had a lovely day. It all came out as soon as the front door closed.",
        "Lunchbox came home full. Much calmer after toast under the blanket.",
        "Did not want to get out of the car. I sat with her and said nothing, which seemed to help.",
      ],
    },
    {
      weights: { weekday: 0.4, weekend: 5 },
      hourRange: [10, 15],
      typicalSeverity: 3.6,
      labels: {
        location: ["Supermarket", "Eating out", "Someone else's home"],
        precipitator: ["Noise, light or crowds", "Change of plan"],
        behaviour: ["Dropping to the floor", "Running off", "Hurting self"],
        response: ["Made the area safe", "Stayed close", "Spoke calmly"],
        mitigator: ["Headphones", "Quiet place", "Comfort item"],
        resolution: ["Left the place", "Carried on with help"],
      },
      notes: [
        "Hand dryer went off next to her in the toilets. Headphones were still in the car.",
        "Much busier than usual. Covered her ears and headed for the door. Try before nine next time.",
      ],
    },
    {
      weights: { weekday: 2, weekend: 3 },
      hourRange: [18.5, 20.5],
      typicalSeverity: 1.9,
      labels: {
        location: ["Home"],
        precipitator: ["Transition", "Tired, hungry or in pain"],
        behaviour: ["Crying", "Shouting", "Going quiet or still"],
        response: ["Spoke calmly", "Offered a choice", "Stayed close"],
        mitigator: ["Hug they chose", "Comfort item", "Music or video"],
        resolution: ["Rested or slept", "Carried on with help"],
      },
      notes: [
        "Hair wash night. Holding the jug herself made it easier.",
        "Rabbit was in the washing machine at bedtime.",
      ],
    },
  ],
  generalNotes: [
    {
      daysAgo: 2,
      body: "Questions for Dr Shah\n\n- Could the early waking be linked to when she has her melatonin?\n- Is there a waiting list for occupational therapy?\n- Ask for a letter for school about headphones in assembly.",
    },
    {
      daysAgo: 9,
      body: 'Maya said "too loud, I need outside" at the swimming pool. First time she has told us before it got too much.',
    },
    {
      daysAgo: 30,
      body: "She now checks the picture timetable by herself at breakfast and moves the cards to the finished pocket.",
    },
    {
      daysAgo: 47,
      body: "Meeting with Mrs Okafor. Agreed to use the same pictures at home and school, with a five-minute warning before each change.",
    },
    {
      daysAgo: 101,
      body: "Awake from 3am again. Trying blackout blinds and no screens after tea.",
    },
  ],
};
