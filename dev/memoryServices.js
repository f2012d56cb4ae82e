import { randomUUID } from 'node:crypto';

import { getReferenceOffset } from './referenceDate';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** AsyncStorage's interface on a Map, which `items` exposes to assertions. */
export function createMemoryStorage(items = new Map()) {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

function createNetwork(isInitiallyConnected) {
  const emitter = createEmitter();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

function createClock() {
  let offsetMs = getReferenceOffset();
  return {
    getNow: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

function createShare() {
  const sharedItems = [];
  const recordItem = async (item) => void sharedItems.push(item);
  const cachedFileNames = new Set();
  function shareFile(file) {
    cachedFileNames.add(file.fileName);
    return recordItem(file);
  }
  return {
    sharedItems,
    cachedFileNames,
    shareText: recordItem,
    shareFile,
    sharePdf: shareFile,
    deleteFiles: async () => cachedFileNames.clear(),
  };
}

function createClipboard() {
  let text = '';
  return { copyText: async (value) => void (text = value), readText: async () => text };
}

/**
 * Device services for tests under Node. Beyond the app's interfaces they offer
 * `network.setConnected`, `appState.resume`, `clock.advance`, `links.open` and `share.sharedItems`.
 */
export function createMemoryServices({
  storage = createMemoryStorage(),
  isConnected = true,
  initialUrl = null,
} = {}) {
  const resumeEmitter = createEmitter();
  const linkEmitter = createEmitter();
  const ignoreCall = () => {};
  return {
    storage,
    network: createNetwork(isConnected),
    appState: { subscribeToResume: resumeEmitter.subscribe, resume: resumeEmitter.emit },
    clock: createClock(),
    ids: { createId: () => randomUUID() },
    links: {
      createInviteUrl: (code) => `twoward://join/${code}`,
      getInitialUrl: async () => initialUrl,
      subscribe: linkEmitter.subscribe,
      open: linkEmitter.emit,
    },
    share: createShare(),
    clipboard: createClipboard(),
    haptics: {
      playSelection: ignoreCall,
      playImpact: ignoreCall,
      playSuccess: ignoreCall,
      playWarning: ignoreCall,
    },
    DatePicker: () => null,
  };
}
