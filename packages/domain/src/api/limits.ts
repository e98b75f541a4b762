// These stand apart from their schemas, so that the app's first screen needs no zod.

/** Funds in one call. */
export const MAX_CODES = 500;
/** As many as one call can quote. */
export const MAX_WATCHED = MAX_CODES;
/** Of a fund in a watchlist. */
export const MAX_POSITION = 2 ** 31 - 1;
/** Counting unread notices stops here. */
export const MAX_UNREAD_COUNT = 100;
export const MAX_SEARCH_LENGTH = 60;
