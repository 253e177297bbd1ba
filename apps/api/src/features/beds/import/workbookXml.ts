import { strFromU8, strToU8, type Unzipped } from 'fflate';

// What the workbook reader leaves out, taken from the XML: failed formulas and merged cells.

/** Cells of one column merged from row `top` to row `bottom`. All three count from 0. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** The attributes of each element with this name, without their namespace prefixes. */
function elements(part: Uint8Array | undefined, name: string) {
  const tags = (part ? strFromU8(part) : '').match(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
  return tags.map((tag): Partial<Record<string, string>> =>
    Object.fromEntries(
      [...tag.matchAll(/[\s:](\w+)=(["'])(.*?)\2/g)].map(([, key = '', , value = '']) => [
        key,
        value.replace(/&(\w+);/g, (entity, code: string) => ENTITIES[code] ?? entity),
      ]),
    ),
  );
}

const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;
// A program that writes formulas without working them out leaves no value after them.
const UNCALCULATED =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f\b[^<>]*>(?:[^<]*<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** The reader gives a failed formula as an empty cell. As text, it keeps its `#VALUE!`. */
export const withErrorsAsText = (part: Uint8Array) =>
  strToU8(
    strFromU8(part)
      .replace(ERROR_TYPE, '$1"str"')
      .replace(UNCALCULATED, '<c $1 t="str"><v>#UNCALCULATED!</v></c>'),
  );

const columnIndex = (letters: string) =>
  [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1;

/** The merges that span rows in the named sheet. Their value is in their first column. */
export function mergesIn(parts: Unzipped, sheetName: string): Merge[] {
  const sheet = elements(parts['xl/workbook.xml'], 'sheet').find(({ name }) => name === sheetName);
  const links = elements(parts['xl/_rels/workbook.xml.rels'], 'Relationship');
  const target = links.find(({ Id }) => Id === sheet?.id)?.Target ?? '';
  const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  return elements(parts[path], 'mergeCell')
    .map(({ ref = '' }) => {
      const [, letters = '', top, bottom] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(ref) ?? [];
      return { column: columnIndex(letters), top: Number(top) - 1, bottom: Number(bottom) - 1 };
    })
    .filter(({ top, bottom }) => top < bottom);
}
