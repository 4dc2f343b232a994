// Text lengths count UTF-16 code units, as TextInput's maxLength does.
export const MAX_NAME_LENGTH = 80;
export const MAX_CATEGORY_LABEL_LENGTH = 40;
export const MAX_MEDICATION_NAME_LENGTH = 60;
export const MAX_MEDICATION_DOSE_LENGTH = 30;
export const MAX_NOTE_LENGTH = 50_000;
export const MAX_INTERVENTION_LABEL_LENGTH = 60;
export const MAX_SEVERITY_DESCRIPTION_LENGTH = 120;
export const MIN_PASSWORD_LENGTH = 8;

export const MAX_DURATION_MIN = 600;
export const MAX_FUTURE_START_MIN = 5;
export const MAX_VIDEO_DURATION_SEC = 600;
