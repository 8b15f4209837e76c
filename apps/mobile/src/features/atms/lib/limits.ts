export const MAX_ATM_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
