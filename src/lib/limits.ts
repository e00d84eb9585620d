/** Job titles, client names, the business name and the tax label. */
export const MAX_NAME_LENGTH = 200;
/** Cost line descriptions, contact details and reminder messages. */
export const MAX_DESCRIPTION_LENGTH = 500;
/** Scope, terms and notes. */
export const MAX_LONG_TEXT_LENGTH = 20_000;
export const MAX_UNIT_LENGTH = 20;

/** Applies to the estimate and to the actuals separately. */
export const MAX_COST_LINE_COUNT = 500;
export const MAX_QUANTITY = 1_000_000;
/** Hours or days on one labour line. */
export const MAX_LABOUR_QUANTITY = 10_000;

export const MAX_MARGIN_PCT = 95;
export const MAX_TAX_RATE_PCT = 100;
export const MAX_CLIENT_TOTAL = 999_999_999_999;

export const MAX_UNIT_COST_DECIMALS = 5;
export const MAX_QUANTITY_DECIMALS = 4;
export const MAX_PERCENT_DECIMALS = 4;

export const MAX_QUOTE_VALIDITY_DAYS = 3_650;
export const MAX_QUOTE_NUMBER = 999_999_999;

export const MAX_LOGO_BYTES = 200_000;
export const MAX_LOGO_SOURCE_BYTES = 50_000_000;
export const MAX_BACKUP_BYTES = 100_000_000;
