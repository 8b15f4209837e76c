import type { operatorAccounts as french } from "../fr/operator-accounts";

export const operatorAccounts: typeof french = {};
