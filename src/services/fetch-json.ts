/** The server answered with a status outside 200-299. */
export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`Request failed with status ${status}`);
  }
}

/** Rejects on a network error, an error status, invalid JSON, or a response not complete after `timeoutMs`. */
export async function fetchJson(url: string, timeoutMs: number): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // Without cookies, a server cannot link one request to the next.
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    if (!response.ok) throw new HttpStatusError(response.status);
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}
