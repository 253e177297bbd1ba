export const MAX_PG_PHOTOS = 15;

/** The longest side of a stored photo, in pixels. The app shrinks to this before sending. */
export const FULL_PHOTO_SIDE = 1600;

/** Every public photo has a small copy for cards, stored beside it. */
export const thumbnailOf = (url: string) => url.replace(/\.jpg$/, '.card.webp');
