import pg from 'pg';

type Parser = (text: string) => unknown;

const { builtins } = pg.types;
const DATE_ARRAY = 1182;
const TEXT_ARRAY = 1009;

const stockParser = (type: number): Parser => pg.types.getTypeParser(type);
const parseTimestamp = stockParser(builtins.TIMESTAMPTZ);

const OUR_PARSERS: Record<number, Parser> = {
  [builtins.DATE]: (day) => day,
  [DATE_ARRAY]: stockParser(TEXT_ARRAY),
  [builtins.TIMESTAMPTZ]: (text) => (parseTimestamp(text) as Date).toISOString(),
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
};

/** Both databases give the same values: days and instants as text, counts and sums as numbers. */
export const valueParsers = { getTypeParser: (type: number) => OUR_PARSERS[type] ?? stockParser(type) };
