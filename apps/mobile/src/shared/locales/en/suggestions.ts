import type { suggestions as french } from "../fr/suggestions";

export const suggestions: typeof french = {};
