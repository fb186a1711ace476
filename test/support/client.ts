function encode(body) {
  if (body === undefined || body instanceof FormData) return { body, headers: {} };
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

/** Calls the API over HTTP, and returns every reply whatever its status. */
export function clientFor(baseUrl, standingHeaders = {}) {
  async function send(method, path, payload?) {
    const { body, headers } = encode(payload);
    const url = new URL(path, baseUrl);
    const response = await fetch(url, {
      method,
      body,
      headers: { ...standingHeaders, ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }

  return {
    get: (path, query?) => send('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body?) => send('POST', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    withHeaders: (headers) => clientFor(baseUrl, { ...standingHeaders, ...headers }),
  };
}

/** Follows `nextCursor` to the end, running `betweenPages` after each page. */
export async function readAllPages(client, path, query = {}, betweenPages = async () => {}) {
  const pages = [];
  let cursor = '';
  do {
    const { body } = await client.get(path, { ...query, cursor });
    pages.push(body.listings);
    cursor = body.nextCursor;
    await betweenPages();
  } while (cursor);
  return pages;
}

export function countStatuses(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
