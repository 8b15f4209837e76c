import type { banks as french } from "../fr/banks";

export const banks: typeof french = {};
