export const categoryKinds = {
  behaviour: { singular: "Behaviour", plural: "Behaviours", question: "What did you see?" },
  precipitator: {
    singular: "Precipitator",
    plural: "Precipitators",
    question: "What happened just before?",
  },
  location: { singular: "Location", plural: "Locations", question: "Where was it?" },
  response: { singular: "Response", plural: "Responses", question: "What did you do?" },
  mitigator: { singular: "Mitigator", plural: "Mitigators", question: "What seemed to help?" },
  resolution: { singular: "Resolution", plural: "Resolutions", question: "How did it end?" },
} as const;
