// Stand-ins for the phone capabilities that a browser lacks.
import { BrowserDatePicker } from './BrowserDatePicker';
import { createIndexedDbStorage } from './indexedDbStorage';

const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs';
const LARGE_STORAGE_KEY = 'dev.hasLargeStorage';

const sharedItems = [];
const linkListeners = new Set();

function subscribeToNetwork(listener) {
  const reportState = () => listener(navigator.onLine);
  reportState();
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
}

function subscribeToLinks(listener) {
  linkListeners.add(listener);
  return () => linkListeners.delete(listener);
}

/** Returns the launch URL once, as a phone does: a reload does not open the link again. */
async function getInitialUrl() {
  const url = window.location.href;
  window.history.replaceState(null, '', '/');
  return url;
}

async function shareText(message) {
  sharedItems.push(message);
  await navigator.clipboard.writeText(message);
}

async function shareFile({ fileName, mimeType, content }) {
  sharedItems.push({ fileName, mimeType, content });
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
}

const ignoreCall = () => {};

export const browserServices = {
  network: { subscribe: subscribeToNetwork },
  clock: { getNow: () => Date.now() + Number(localStorage.getItem(CLOCK_OFFSET_KEY)) },
  links: {
    createInviteUrl: (code) => `${window.location.origin}/join/${code}`,
    getInitialUrl,
    subscribe: subscribeToLinks,
  },
  share: {
    shareText,
    shareFile,
    // A download leaves no copy in the app.
    deleteFiles: async () => {},
    sharePdf: ({ fileName, html }) =>
      shareFile({ fileName: `${fileName}.html`, mimeType: 'text/html', content: html }),
  },
  haptics: {
    playSelection: ignoreCall,
    playImpact: ignoreCall,
    playSuccess: ignoreCall,
    playWarning: ignoreCall,
  },
  DatePicker: BrowserDatePicker,
  ...(globalThis.localStorage?.getItem(LARGE_STORAGE_KEY) && { storage: createIndexedDbStorage() }),
};

/** What the end-to-end tests use in place of the phone's share sheet and link handling. */
export const browserControls = {
  sharedItems,
  openLink: (url) => linkListeners.forEach((listener) => listener(url)),
};
