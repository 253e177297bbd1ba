// Writing JSON is most of what a search costs, so the fixed part of each card is written once. A fragment
// keeps its UTF-8 bytes as characters, so that joining fragments is a plain copy.

export const FRAGMENT = 'latin1';

/** An object's fields as JSON, without the braces. */
export const bytesOf = (fields: object) => Buffer.from(JSON.stringify(fields).slice(1, -1));

export const fragmentOf = (fields: object) => bytesOf(fields).toString(FRAGMENT);

/** The bytes of `{ items, ...rest }`, given a fragment for each item. */
export const listOf = (items: string[], rest: object) =>
  Buffer.from(
    `{"items":[${items.length > 0 ? `{${items.join('},{')}}` : ''}],${fragmentOf(rest)}}`,
    FRAGMENT,
  );
