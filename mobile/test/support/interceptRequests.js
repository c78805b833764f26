/**
 * Routes the app's requests whose "METHOD /path" matches `pattern` through
 * `handleRequest(sendRequest, options)`. Returns a function that removes the interception.
 */
export function interceptRequests(device, pattern, handleRequest) {
  const originalFetch = device.fetch;
  device.fetch = (url, options) => {
    const sendRequest = () => originalFetch(url, options);
    const isMatch = pattern.test(`${options.method ?? 'GET'} ${new URL(url).pathname}`);
    return isMatch ? handleRequest(sendRequest, options) : sendRequest();
  };
  return () => {
    device.fetch = originalFetch;
  };
}

export function failRequests(device, pattern) {
  return interceptRequests(device, pattern, () => Promise.reject(new Error('Connection refused')));
}

/** Holds the matching requests until the returned function is called. */
export function holdRequests(device, pattern) {
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  interceptRequests(device, pattern, (sendRequest) => release.then(sendRequest));
  return releaseRequests;
}

/**
 * Merges `fields` into the JSON body of each matching response. Returns a function that removes the
 * override, from the requests in flight too.
 */
export function overrideResponses(device, pattern, fields) {
  let overriddenFields = fields;
  interceptRequests(device, pattern, async (sendRequest) => {
    const response = await sendRequest();
    const body = { ...(await response.json()), ...overriddenFields };
    return { status: response.status, text: async () => JSON.stringify(body) };
  });
  return () => {
    overriddenFields = {};
  };
}
