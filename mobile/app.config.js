/** Stops a release build that could never connect: both platforms block cleartext HTTP in one. */
module.exports = function checkApiUrl({ config }) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/.*[^/]$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL without a trailing slash; received ${apiUrl}`,
    );
  }
  return config;
};
