export const MAX_TEXT = 1000;

export const tidyText = (text: string) => text.trim().normalize('NFC');

/** Counts code points, so an emoji is one character. The form's counter and the server both use it. */
export const countCharacters = (text: string) => Array.from(tidyText(text)).length;

/** `plural(2, 'bed')` is "2 beds". */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const firstName = (name: string) => name.trim().split(/\s+/)[0] ?? '';
