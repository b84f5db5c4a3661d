export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_DATE_RANGE_DAYS = 731;
export const MAX_PAGE_SIZE = 200;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_GROUP_MEMBERS = 1000;
