import type { operator as french } from "../fr/operator";

export const operator: typeof french = {};
