const RANGE = /^([a-z]*-?)(\d{1,6})\s*(?:[-–]|to)\s*(?:\1)?(\d{1,6})$/i;

function expand(part: string, limit: number) {
  const [, prefix = '', first = '', last = ''] = RANGE.exec(part) ?? [];
  const count = Number(last) - Number(first) + 1;
  if (count < 2) return [part];
  return Array.from(
    { length: Math.min(count, limit) },
    (_, at) => prefix + String(Number(first) + at).padStart(first.length, '0'),
  );
}

/** Reads "101-110, G01-G03, 204-A" as room numbers. Null when there are more than `max`. */
export function parseRoomNumbers(text: string, max: number) {
  const parts = text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const numbers = [...new Set(parts.flatMap((part) => expand(part, max + 1)))];
  return numbers.length > max ? null : numbers;
}
