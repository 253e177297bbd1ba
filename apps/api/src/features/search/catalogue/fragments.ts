// Writing JSON is most of what a search costs, so the fixed part of each card is written once. A fragment
// keeps its UTF-8 bytes as characters: it is then small in memory, and joining fragments is a plain copy.

/** An object's fields as JSON, without the braces. */
export const fragmentOf = (fields: object) =>
  Buffer.from(JSON.stringify(fields).slice(1, -1)).toString('latin1');

/** The bytes of `{ items, ...rest }`, given a fragment for each item. */
export const listOf = (items: string[], rest: object) =>
  Buffer.from(
    `{"items":[${items.length > 0 ? `{${items.join('},{')}}` : ''}],${fragmentOf(rest)}}`,
    'latin1',
  );

export const fieldsOf = (fragment: string): unknown =>
  JSON.parse(Buffer.from(`{${fragment}}`, 'latin1').toString());
