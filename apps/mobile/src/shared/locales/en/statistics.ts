import type { statistics as french } from "../fr/statistics";

export const statistics: typeof french = {};
