import type { Profile } from "./types";

export const THEO_PROFILE: Profile = {
  name: "Theo",
  ageDays: 1720,
  incidentsPerDay: { weekday: 0.7, weekend: 1.3 },
  poorSleepRateRatio: 1,
  medications: [
    { name: "Iron syrup", dose: "2.5 ml", time: "08:00", startDaysAgo: Infinity },
    { name: "Iron syrup", dose: "5 ml", time: "08:00", startDaysAgo: 70 },
  ],
  interventions: [
    { daysAgo: 70, kind: "medication", label: "Iron syrup raised to 5 ml", rateRatio: 1 },
  ],
  situations: [
    {
      weights: { weekday: 2, weekend: 4 },
      hourRange: [13, 16.5],
      typicalSeverity: 2.6,
      labels: {
        location: ["Playground or park", "Someone else's home"],
        precipitator: ["Told no or wait", "Transition"],
        behaviour: ["Running off", "Hitting, kicking or biting", "Shouting"],
        response: ["Stayed close", "Offered a choice", "Made the area safe"],
        mitigator: ["Movement", "Food or drink", "Time"],
        resolution: ["Did something else", "Left the place", "Back to the activity"],
      },
      notes: [
        "Another child had the red scooter. Counting to twenty together got us through the wait.",
        "Ran for the gate when I said it was time to go. Grandad caught up with him.",
      ],
    },
    {
      weights: { weekday: 4, weekend: 3 },
      hourRange: [17, 18.7],
      typicalSeverity: 2,
      labels: {
        location: ["Home"],
        precipitator: ["Adult busy", "Not understood", "Tired, hungry or in pain"],
        behaviour: ["Throwing things", "Shouting", "Crying"],
        response: ["Showed pictures or signs", "Spoke calmly", "Gave item or activity"],
        mitigator: ["Food or drink", "Music or video", "Hug they chose"],
        resolution: ["Showed what they needed", "Back to the activity"],
      },
      notes: [
        'I was on the phone while cooking. He threw his cup, then signed "drink".',
        "Kept pointing at the shelf and we could not work out what he meant. It was the torch.",
        "Peas were touching the pasta.",
      ],
    },
    {
      weights: { weekday: 1.5, weekend: 1.5 },
      hourRange: [8.5, 11],
      typicalSeverity: 2.9,
      labels: {
        location: ["Car or bus", "Supermarket", "Appointment"],
        precipitator: ["Asked to do something", "Told no or wait", "Noise, light or crowds"],
        behaviour: ["Shouting", "Dropping to the floor", "Hitting, kicking or biting"],
        response: ["Spoke calmly", "Paused the task", "Gave item or activity"],
        mitigator: ["Music or video", "Comfort item"],
        resolution: ["Carried on with help", "Another adult took over", "Left the place"],
      },
      notes: [
        "Would not keep his coat on. The train song worked on the third go.",
        "Long wait with nothing to do. Pack the sticker book next time.",
      ],
    },
  ],
  generalNotes: [
    {
      daysAgo: 5,
      body: 'Speech therapy: practise "help", "more" and "finished" at mealtimes. Pause and give him time to try.',
    },
    {
      daysAgo: 26,
      body: "Nursery says he played alongside Noah at the water table for a quarter of an hour.",
    },
    {
      daysAgo: 70,
      body: "Blood results are back and his iron is still low. Dose goes up from today, review in three months.",
    },
  ],
};
