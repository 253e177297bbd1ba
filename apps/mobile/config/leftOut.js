/**
 * Metro bundles all that a package's index re-exports, used or not. These parts are never used, and are left out
 * only where an index names them, so a module that imports one directly still gets it.
 */
const LEFT_OUT = [
  {
    index: /\/zod\/v4\/(core\/index|classic\/external)\.js$/,
    parts: /\/(locales\/index|compile|(de)?serialize|from-json-schema)\.js$/,
  },
  {
    index: /\/@sentry\/core\/build\/esm\/index\.js$/,
    parts: /\/(openai|vercel-ai|anthropic-ai|google-genai|langchain|langgraph|ai|mcp-server|supabase)[/.]/,
  },
  {
    index: /\/@sentry\/browser\/build\/npm\/esm\/\w+\/index\.js$/,
    parts: /\/feedback(Sync\.js|Async\.js)?$/,
  },
];

exports.isLeftOut = (importer, name) =>
  LEFT_OUT.some(({ index, parts }) => parts.test(name) && index.test(importer.replaceAll('\\', '/')));
