/**
 * An HTTP client for one caller. `send` returns any response. The other methods return the body
 * and throw on an error status, which suits the steps that a test takes for granted.
 */
export function createTestClient(server, { token, clientAddress } = {}) {
  async function send(method, url, body, headers = {}) {
    const response = await server.inject({
      method,
      url,
      payload: body,
      remoteAddress: clientAddress,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = /^application\/(problem\+)?json/.test(response.headers['content-type'] ?? '');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }

  const createMethod = (method) => async (url, body, headers) => {
    const response = await send(method, url, body, headers);
    if (response.status >= 400) {
      throw new Error(`${method} ${url} answered ${response.status}: ${response.body.detail}`);
    }
    return response.body;
  };

  return {
    token,
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
