import { ROUTE_ARGS_METADATA } from '@nestjs/common/constants.js';
import { RouteParamtypes } from '@nestjs/common/enums/route-paramtypes.enum.js';
import { ModulesContainer, Reflector } from '@nestjs/core';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { AccessGuard } from './access.guard';
import { createOpenApiDocument } from './openapi';

const server = setUpTestServer();

function listHandlerParameters() {
  const controllers = [...server.app.get(ModulesContainer).values()].flatMap(
    module => [...module.controllers.keys()],
  );
  return controllers.flatMap(controller =>
    Object.getOwnPropertyNames(controller.prototype).flatMap(method =>
      Object.entries(
        Reflect.getMetadata(ROUTE_ARGS_METADATA, controller, method) ?? {},
      ).map(([key, { schema }]) => ({
        handler: `${controller.name}.${method}`,
        source: Number(key.split(':')[0]),
        schema,
      })),
    ),
  );
}

it('matches server/openapi.json (update with `npm run openapi`)', async () => {
  const document = JSON.stringify(createOpenApiDocument(server.app), null, 2);
  await expect(`${document}\n`).toMatchFileSnapshot('../../openapi.json');
});

it('denies a route that declares no access', async () => {
  const guard = new AccessGuard(new Reflector(), undefined, server.clock);
  const execution = { getHandler: () => () => {}, getClass: () => class {} };
  await expect(guard.canActivate(execution)).rejects.toMatchObject({
    status: 403,
  });
});

it('validates every body, query and path parameter with a schema', () => {
  const sources = [
    RouteParamtypes.BODY,
    RouteParamtypes.QUERY,
    RouteParamtypes.PARAM,
  ];
  const inputs = listHandlerParameters().filter(({ source }) =>
    sources.includes(source),
  );

  expect(inputs.length).toBeGreaterThan(0);
  expect(inputs.filter(({ schema }) => !schema)).toEqual([]);
});
