export const MAX_TEXT = 1000;

export const tidyText = (text: string) => text.trim().normalize('NFC');

/** Counts code points, so an emoji is one character. The form's counter and the server both use it. */
export const countCharacters = (text: string) => Array.from(tidyText(text)).length;

/** `plural(2, 'bed')` is "2 beds". */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** Titles with no vowel, such as Dr, Mrs and Smt, are caught as abbreviations. */
const TITLES = new Set(
  'adv capt col doctor er kum maj miss mister mohd prof rev shree shri sri thiru डॉ डॉक्टर श्री श्रीमती सुश्री'.split(
    ' ',
  ),
);

/** Takes a word with its full stop, if it has one. */
function isTitleOrInitial(word: string) {
  const bare = word.replace('.', '').toLowerCase();
  const letters = bare.match(/\p{L}/gu)?.length ?? 0;
  const hasNoVowel = /^[b-df-hj-np-tv-xz]+$/.test(bare);
  return TITLES.has(bare) || hasNoVowel || letters <= (word.endsWith('.') ? 2 : 1);
}

/** One word only, even of "Asha.Rao", since strangers read it. "Dr. K. Priya" gives "Priya". */
export function firstName(name: string) {
  const words = name.match(/[^\s.,_@-]+\.?/g) ?? [];
  return (words.find((word) => !isTitleOrInitial(word)) ?? words[0] ?? '').replace('.', '');
}
