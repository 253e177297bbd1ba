const MAX_STATEMENTS = 1000;
const MAX_PARAMETERS = 60;

const names = new Map<string, string>();

/**
 * The name under which a connection keeps this SQL prepared, since planning costs more than running most
 * of our queries. SQL with no parameters gets none, because it may hold several statements.
 */
export function statementName(text: string, parameters: readonly unknown[]) {
  if (
    !names.has(text) &&
    names.size < MAX_STATEMENTS &&
    parameters.length > 0 &&
    parameters.length <= MAX_PARAMETERS
  ) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text);
}
