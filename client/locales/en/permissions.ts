export const permissions = {
  camera: {
    title: "Camera access is off",
    message: "Allow the camera in your phone’s settings to take photos and videos.",
  },
  microphone: {
    title: "Microphone access is off",
    message: "Allow the microphone in your phone’s settings to record videos with sound.",
  },
  photos: {
    title: "Photo access is off",
    message: "Allow photos in your phone’s settings to add them from your library.",
  },
  photoSaving: {
    title: "Saving to your library is off",
    message: "Allow Ebbnote to add photos in your phone’s settings to save a copy there.",
  },
  contacts: {
    title: "Contacts access is off",
    message: "Allow contacts in your phone’s settings, or type the name yourself.",
  },
  notifications: {
    title: "Notifications are off",
    message: "Allow notifications in your phone’s settings to get the daily reminder.",
  },
} as const;
