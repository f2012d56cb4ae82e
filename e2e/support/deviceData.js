// Runs in the page. Playwright reports a body only once it is complete, and Firestore's WebChannel
// responses stay open, so the bodies are copied as they stream in.
function recordResponseBodies() {
  const responses = (globalThis.recordedResponses = []);
  const addResponse = (url) => responses[responses.push({ url: String(url), body: '' }) - 1];

  const { fetch } = globalThis;
  globalThis.fetch = async (...fetchArguments) => {
    const response = await fetch(...fetchArguments);
    const record = addResponse(response.url);
    const sink = new WritableStream({ write: (chunk) => void (record.body += chunk) });
    // The stream rejects when the app aborts the request; the text received until then is kept.
    response
      .clone()
      .body?.pipeThrough(new TextDecoderStream())
      .pipeTo(sink)
      .catch(() => {});
    return response;
  };

  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function openAndRecord(method, url, ...rest) {
    const record = addResponse(url);
    this.addEventListener('readystatechange', () => {
      if (['', 'text'].includes(this.responseType)) record.body = this.responseText || record.body;
    });
    return open.call(this, method, url, ...rest);
  };
}

/** Restarts the app at `path`, and records every response from then until the next restart. */
export async function startRecordingResponses(page, path) {
  await page.addInitScript(recordResponseBodies);
  await page.goto(path);
}

/** Returns the recorded bodies of the responses whose URL contains `urlPart`, as one string. */
export async function readResponses(page, urlPart = '') {
  const responses = await page.evaluate(() => globalThis.recordedResponses);
  return responses
    .filter(({ url }) => url.includes(urlPart))
    .map(({ body }) => body)
    .join('\n');
}

/** Returns all keys and values of AsyncStorage, which a browser keeps in `localStorage`. */
export function readStorage(page) {
  return page.evaluate(() => Object.entries(localStorage).flat().join('\n'));
}

/** Returns the markup of every mounted screen, hidden ones and accessibility labels included. */
export function readMarkup(page) {
  return page.locator('body').innerHTML();
}
