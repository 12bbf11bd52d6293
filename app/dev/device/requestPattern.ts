/** A method and a path without its query, in which `*` matches any text: `POST /claims`, `PUT /files/*`, `*`. */
export type RequestPattern = string;

export function matchesRequestPattern(request: { method: string; url: string }, pattern: RequestPattern): boolean {
  const source = pattern.replace(/[.+?^${}()|[\]\\]/g, '\\$&').replaceAll('*', '.*');
  const path = request.url.replace(/^\w+:\/\/[^/]+|\?.*$/g, '');
  return new RegExp(`^${source}$`).test(`${request.method} ${path}`);
}
