import { ENTRY_ITEM_PREFIX, getUserKeyPrefix, parseItem } from './storedFormat';

const isEntryItem = ({ name }) => name.startsWith(ENTRY_ITEM_PREFIX);

async function listItemNames(storage, uid) {
  const prefix = getUserKeyPrefix(uid);
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function removeItems(storage, uid, names) {
  return storage.multiRemove(names.map((name) => getUserKeyPrefix(uid) + name));
}

/** `status` is `valid` (with `value`), `invalid`, or `unavailable` if the read itself rejected. */
async function readItem(storage, uid, name) {
  let text;
  try {
    text = await storage.getItem(getUserKeyPrefix(uid) + name);
    return { name, status: 'valid', value: parseItem(name, text) };
  } catch {
    return { name, status: text === undefined ? 'unavailable' : 'invalid' };
  }
}

/**
 * Reads each of the user's items on its own, so that an unreadable one takes no other with it.
 * Resolves with `data` (each readable item by name, and the queue as `entries`) and
 * `unreadableNames`. If the read of an entry rejects, `isQueueUnavailable` is true and the whole
 * queue is left in storage for the next start, since later entries may depend on that one.
 */
export async function readUserData(storage, uid) {
  const names = await listItemNames(storage, uid);
  const allItems = await Promise.all(names.map((name) => readItem(storage, uid, name)));
  const isQueueUnavailable = allItems.some(
    (item) => isEntryItem(item) && item.status === 'unavailable',
  );
  const items = isQueueUnavailable ? allItems.filter((item) => !isEntryItem(item)) : allItems;
  const readableItems = items.filter((item) => item.status === 'valid');
  const unreadableItems = items.filter((item) => item.status !== 'valid');

  const entries = readableItems
    .filter(isEntryItem)
    .map((item) => item.value)
    .sort((left, right) => left.sequence - right.sequence);
  const otherItems = readableItems.filter((item) => !isEntryItem(item));

  return {
    data: { ...Object.fromEntries(otherItems.map(({ name, value }) => [name, value])), entries },
    unreadableNames: unreadableItems.map((item) => item.name),
    lostChangeCount: unreadableItems.filter(isEntryItem).length,
    isQueueUnavailable,
  };
}

export async function clearUserData(storage, uid) {
  await removeItems(storage, uid, await listItemNames(storage, uid));
}

/** Removes the copy of the server's data, and keeps the queue for the user's next sign-in. */
export function clearCachedPlan(storage, uid) {
  return removeItems(storage, uid, ['plan', 'decisions']);
}
