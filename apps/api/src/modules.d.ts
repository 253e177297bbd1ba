declare module 'pg/lib/utils.js' {
  const utils: { prepareValue(value: unknown): string | null };
  export default utils;
}

declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
