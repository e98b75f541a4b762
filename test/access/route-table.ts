import { AccessRule } from '@hecang/server/platform/http/access';
import { NeededRoles } from '@hecang/server/staff/staff.guard';
import { RequestMethod } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA, ROUTE_ARGS_METADATA } from '@nestjs/common/constants.js';
import { RouteParamtypes } from '@nestjs/common/enums/route-paramtypes.enum.js';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';
import { z } from 'zod';

const reflector = new Reflector();

/** The JSON Schema of each form that an input can take. */
export function formsOf(schema) {
  const described = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    metadata: z.registry(),
  });
  return described.oneOf ?? described.anyOf ?? [described];
}

function describe(controller, name) {
  const handler = controller.prototype[name];
  const method = RequestMethod[reflector.get(METHOD_METADATA, handler)];
  if (!method) return [];
  const parts = [controller, handler].flatMap((each) =>
    reflector.get(PATH_METADATA, each).split('/'),
  );
  const path = `/${parts.filter(Boolean).join('/')}`;
  const inputs = Object.entries(Reflect.getMetadata(ROUTE_ARGS_METADATA, controller, name) ?? {});
  const inputsOf = (type) =>
    inputs.flatMap(([key, input]) => (key.startsWith(`${type}:`) ? input : []));
  // An input with no schema gets one that no sample can meet.
  const schemaOf = (type) =>
    inputsOf(type).map(({ schema }) => schema ?? z.object({ schema: z.never() }))[0];
  const [body, query] = [RouteParamtypes.BODY, RouteParamtypes.QUERY].map(schemaOf);
  return {
    name: `${method} ${path}`,
    method,
    path,
    rule: reflector.getAllAndOverride(AccessRule, [handler, controller]),
    roles: reflector.getAllAndOverride(NeededRoles, [handler, controller]),
    body,
    bodyForms: body && formsOf(body),
    query,
    queryForm: query && formsOf(query)[0],
    params: Object.fromEntries(
      inputsOf(RouteParamtypes.PARAM).map(({ data, schema }) => [data, schema]),
    ),
  };
}

/** Every route of a server, with the access rule and the schemas that its controller states. */
export function routesOf(app) {
  return [...app.get(ModulesContainer).values()]
    .flatMap((module) => [...module.controllers.keys()])
    .flatMap((controller) =>
      new MetadataScanner()
        .getAllMethodNames(controller.prototype)
        .flatMap((name) => describe(controller, name)),
    )
    .sort((one, other) => (`${one.path} ${one.method}` < `${other.path} ${other.method}` ? -1 : 1));
}
