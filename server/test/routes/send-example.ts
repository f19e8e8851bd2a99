import { createOpenApiDocument } from '../../src/http/openapi';
import { SignedLinksService } from '../../src/pages/signed-links.service';

export const NO_INPUT = () => ({});

/** Returns the server's own route list, keyed by "METHOD /path". */
export function listOperations(server) {
  const { paths } = createOpenApiDocument(server.app);
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

function encodeSegment(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

function buildPath(server, pattern, id, secondId) {
  const segment = encodeSegment(id);
  if (!pattern.endsWith('{token}')) {
    return pattern
      .replace(/\{\w+\}/, segment)
      .replace(/\{\w+\}/, encodeSegment(secondId));
  }
  const linkUrl = server.app
    .get(SignedLinksService)
    .createUrl(pattern.split('/')[1], segment);
  return new URL(linkUrl).pathname;
}

/** `id` and `secondId` fill the path parameters; a link's `id` is signed first. */
export function sendExample(
  server,
  api,
  route,
  { id, secondId, query = {}, body, headers },
) {
  const [method, pattern] = route.split(' ');
  return api.sendRequest(
    method,
    `${buildPath(server, pattern, id, secondId)}?${new URLSearchParams(query)}`,
    body,
    headers,
  );
}
