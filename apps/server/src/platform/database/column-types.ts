import pg from 'pg';

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const [TEXT_ARRAY, DATE_ARRAY, NUMERIC_ARRAY] = [1009, 1182, 1231];

const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Dates, instants, decimals and bigints arrive as the strings that replies carry. */
export const columnTypes = new pg.TypeOverrides();
const parseTexts = columnTypes.getTypeParser(TEXT_ARRAY) as unknown as (text: string) => string[];

columnTypes.setTypeParser(DATE, (text) => text);
columnTypes.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
columnTypes.setTypeParser(DATE_ARRAY, parseTexts);
columnTypes.setTypeParser(NUMERIC_ARRAY, parseTexts);
