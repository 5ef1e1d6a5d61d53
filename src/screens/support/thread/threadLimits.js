export const MAX_SUBJECT_LENGTH = 100;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_NOTE_LENGTH = 1000;
