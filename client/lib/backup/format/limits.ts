export const FORMAT_VERSION = 1;

export const MAX_RECORD_COUNT = 500_000;
export const MAX_JSON_BYTES = 500_000_000;
export const MAX_JSON_FILE_BYTES = 32_000_000;
