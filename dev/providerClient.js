/** Returns a function that calls a provider route and resolves to its JSON body. */
export const createProviderClient =
  ({ serverUrl, apiKey }) =>
  async (method, path, body) => {
    const response = await fetch(`${serverUrl}/provider${path}`, {
      method,
      headers: {
        authorization: `Bearer ${apiKey}`,
        'content-type': 'application/json',
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} /provider${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response.status === 204 ? undefined : response.json();
  };
