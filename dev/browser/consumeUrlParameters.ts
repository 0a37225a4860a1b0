/** Returns the query parameters in `names` and removes them, so a reload does not apply them again. */
export function consumeUrlParameters(names: string[]): Record<string, string> {
  const url = new URL(window.location.href);
  const parameters = [...url.searchParams].filter(([name]) => names.includes(name));
  names.forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return Object.fromEntries(parameters);
}
