/** Where 0 stands in Arabic, Urdu, the nine scripts from Devanagari to Malayalam, and full-width text. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xff10];

/** Keyboards for Indian languages type digits of their own: "८,०००" becomes "8,000". */
export const withPlainDigits = (text: string) =>
  text.replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => first <= code && code <= first + 9);
    return zero ? String(code - zero) : character;
  });
