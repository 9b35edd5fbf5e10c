const ADDRESS =
  /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(\/[^\s?#]*?)?\/*$/i;

/** A server's address as typed, made whole: HTTPS unless it says otherwise, and no slash at the end. */
export function readServerAddress(typed: string) {
  const [, scheme = 'https', host, path = ''] =
    ADDRESS.exec(typed.trim()) ?? [];
  return host && `${scheme}://${host}`.toLowerCase() + path.replace(/\/$/, '');
}
