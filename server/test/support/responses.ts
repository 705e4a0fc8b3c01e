/** Returns the body of a GET request that must succeed. */
export async function fetchJson(server, viewer, path, query = {}) {
  const response = await server.sendRequest(viewer, 'GET', `${path}?${new URLSearchParams(query)}`);
  if (response.statusCode !== 200) throw new Error(`GET ${path} returned ${response.body}`);
  return response.json();
}

/** Follows `nextCursor` to the last page. */
export async function fetchAllPages(server, viewer, path, query = {}) {
  const page = await fetchJson(server, viewer, path, query);
  if (page.nextCursor === null) return [page];
  return [
    page,
    ...(await fetchAllPages(server, viewer, path, { ...query, cursor: page.nextCursor })),
  ];
}

export function getIds(records) {
  return records.map((record) => record.id);
}
