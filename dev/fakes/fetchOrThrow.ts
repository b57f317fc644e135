/** Like `fetch`, but also rejects when the response status is not 2xx. */
export async function fetchOrThrow(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) {
    const request = `${init?.method ?? 'GET'} ${url}`;
    throw new Error(`${request} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}
