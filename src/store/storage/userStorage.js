import {
  DECISION_ITEM_PREFIX,
  ENTRY_ITEM_PREFIX,
  getUserKeyPrefix,
  parseItem,
  SNAPSHOT_ITEM_PREFIX,
} from './storedFormat';

const isEntryItem = ({ name }) => name.startsWith(ENTRY_ITEM_PREFIX);
const isDecisionName = (name) =>
  name.startsWith(DECISION_ITEM_PREFIX) || name.startsWith(SNAPSHOT_ITEM_PREFIX);

/** Returns the values of the `items` whose name starts with `prefix`, keyed by the rest of it. */
function indexByName(items, prefix = '') {
  return Object.fromEntries(
    items
      .filter(({ name }) => name.startsWith(prefix))
      .map(({ name, value }) => [name.slice(prefix.length), value]),
  );
}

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
 * Resolves with the readable `data`, the `unreadableNames`, and the `orphanedNames` of decision items
 * that have no plan. If the read of an entry rejects, `isQueueUnavailable` is true and the whole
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
  const { plan, preferences, sync } = indexByName(readableItems);
  const decisionItems = plan ? readableItems : [];
  const decisions = indexByName(decisionItems, DECISION_ITEM_PREFIX);
  const privateSnapshots = indexByName(decisionItems, SNAPSHOT_ITEM_PREFIX);

  return {
    data: { plan, decisions, privateSnapshots, preferences, sync, entries },
    orphanedNames: plan ? [] : names.filter(isDecisionName),
    unreadableNames: unreadableItems.map((item) => item.name),
    lostChangeCount: unreadableItems.filter(isEntryItem).length,
    isQueueUnavailable,
  };
}

export async function clearUserData(storage, uid) {
  await removeItems(storage, uid, await listItemNames(storage, uid));
}

/** Removes the copy of the server's data, and keeps the queue for the user's next sign-in. */
export async function clearCachedPlan(storage, uid) {
  const names = await listItemNames(storage, uid);
  await removeItems(storage, uid, ['plan', ...names.filter(isDecisionName)]);
}
