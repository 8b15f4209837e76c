export const operatorAccounts = {};
