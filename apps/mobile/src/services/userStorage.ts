import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user/';
/** Raise it when a stored reply's shape changes; older entries are then dropped at start. */
const VERSION = 2;

const scopeOf = (userId = 'visitor') => `${PREFIX}${VERSION}/${userId}/`;

let lastTask: Promise<unknown> = Promise.resolve();

/** One task at a time, so that a write never lands after a wipe. A full or broken store counts as empty. */
function inTurn<T>(task: () => Promise<T>) {
  const result = lastTask.then(task).catch(() => undefined);
  lastTask = result;
  return result;
}

async function readJson<T>(key: string) {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : (JSON.parse(text) as T);
}

/** A named store of one user's that keeps only its `capacity` most recently written entries. */
export function userShelf<Value>(userId: string | undefined, name: string, capacity: number) {
  const indexKey = scopeOf(userId) + name;
  const keyOf = (entry: string) => `${indexKey}:${entry}`;
  return {
    read: (entry: string) => inTurn(() => readJson<Value>(keyOf(entry))),
    write: (entry: string, value: Value) =>
      inTurn(async () => {
        const key = keyOf(entry);
        const earlier = (await readJson<string[]>(indexKey)) ?? [];
        const keys = [key, ...earlier.filter((other) => other !== key)];
        for (const evicted of keys.splice(capacity)) await AsyncStorage.removeItem(evicted);
        await AsyncStorage.multiSet([
          [indexKey, JSON.stringify(keys)],
          [key, JSON.stringify(value)],
        ]);
      }),
    remove: (entry: string) => inTurn(() => AsyncStorage.removeItem(keyOf(entry))),
  };
}

export const dropOthersEntries = (userId: string | undefined) =>
  inTurn(async () => {
    const keys = await AsyncStorage.getAllKeys();
    const others = keys.filter((key) => key.startsWith(PREFIX) && !key.startsWith(scopeOf(userId)));
    if (others.length > 0) await AsyncStorage.multiRemove(others);
  });

export const clearDevice = () => inTurn(() => AsyncStorage.clear());
