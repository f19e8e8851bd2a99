/** Sends requests to `app` without a socket; resolves to { status, body, ... }. */
export function createApiClient(app, accessToken?, remoteAddress?) {
  async function sendRequest(method, url, payload?, headers = {}) {
    const authorization = accessToken && {
      authorization: `Bearer ${accessToken}`,
    };
    const response = await app.inject({
      method,
      url,
      payload,
      remoteAddress,
      headers: { ...authorization, ...headers },
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      body: isJson && response.body ? response.json() : response.body,
      headers: response.headers,
      bytes: response.rawPayload,
    };
  }

  return {
    sendRequest,
    get: (url, headers?) => sendRequest('GET', url, undefined, headers),
    post: (url, body?, headers?) => sendRequest('POST', url, body, headers),
    put: (url, body?, headers?) => sendRequest('PUT', url, body, headers),
    delete: (url, headers?) => sendRequest('DELETE', url, undefined, headers),
  };
}
