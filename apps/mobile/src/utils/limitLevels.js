/** The words for each result of `getLimitLevel`, so that colour is never the only signal. */
export const LIMIT_LEVEL_LABELS = { green: 'Under limit', amber: 'Near limit', red: 'Over limit' };
