/** The real server with the classifier stand-in, whose confidence is always 0.5. */
export const server = { baseUrl: process.env.STAND_IN_SERVER_URL, fetch: globalThis.nodeFetch };

/** The real server with the real classifier. */
export const readingServer = {
  baseUrl: process.env.READING_SERVER_URL,
  fetch: globalThis.nodeFetch,
};
