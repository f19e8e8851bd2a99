import { createOpenApiDocument } from '../../src/http/openapi';
import { SignedLinksService } from '../../src/pages/signed-links.service';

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

function buildPath(server, pattern, id) {
  const segment = encodeURIComponent(String(id).toWellFormed());
  if (!pattern.endsWith('{token}')) {
    return pattern.replace(/\{\w+\}/, segment);
  }
  const linkUrl = server.app
    .get(SignedLinksService)
    .createUrl(pattern.split('/')[1], segment);
  return new URL(linkUrl).pathname;
}

/** `id` fills the path parameter; for a link's page it is signed first. */
export function sendExample(
  server,
  api,
  route,
  { id, query = {}, body, headers },
) {
  const [method, pattern] = route.split(' ');
  return api.sendRequest(
    method,
    `${buildPath(server, pattern, id)}?${new URLSearchParams(query)}`,
    body,
    headers,
  );
}
