/** The `API_URL` setting without a trailing slash, or undefined where it is not set. */
function readApiUrl({ API_URL }) {
  if (!API_URL) return undefined;
  if (!/^https?:\/\/[^\s?#]+$/.test(API_URL) || !URL.canParse(API_URL))
    throw new Error(`API_URL must be an address such as https://pg.example.com, not "${API_URL}".`);
  return API_URL.replace(/\/+$/, '');
}

/** An installed app has no development computer to fall back on, and phones block plain HTTP. */
function requireReleaseApiUrl(env) {
  const url = readApiUrl(env);
  if (!url) throw new Error('A release build needs API_URL: the https address of your server.');
  if (!url.startsWith('https://')) throw new Error(`A release build needs an https API_URL, not "${url}".`);
}

module.exports = { readApiUrl, requireReleaseApiUrl };
