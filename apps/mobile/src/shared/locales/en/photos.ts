import type { photos as french } from "../fr/photos";

export const photos: typeof french = {
  title: "ATM photo",
  advice: "Show the entrance, without faces or number plates.",
  purpose: "It helps people find the entrance.",
  add: "Add a photo",
  change: "Change the photo",
  take: "Take a photo",
  choose: "Choose from the library",
  uploading: "Sending the photo…",
  saved: "Photo saved.",
  removed: "Photo removed.",
  cameraDenied: "Allow the camera in the phone’s settings.",
  openSettings: "Open settings",
  description: "Photo of “{{atmName}}”",
  enlarge: "Enlarge the photo",
  loadFailed: "Photo not loaded. Try again",
  remove: {
    action: "Remove the photo",
    title: "Remove this ATM’s photo?",
    message: "The ATM will be shown without a photo.",
    confirm: "Remove",
  },
};
