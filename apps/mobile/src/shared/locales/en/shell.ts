import type { shell as french } from "../fr/shell";

export const shell: typeof french = {
  mapTab: "Map",
  notFound: "This page does not exist.",
  crash: "The app ran into a problem.",
};
