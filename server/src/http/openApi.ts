import {admits, refusesReader, type Route} from '@stockslip/core/api/route';
import {routes} from '@stockslip/core/api/routes';
import {ROLES} from '@stockslip/core/roles/roles';
import {z} from 'zod';
import {version} from '../../package.json';
import {inputsOf} from './strict';

const BYTES = {'application/octet-stream': {}};

const refusal = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const {$schema, ...rest} = z.toJSONSchema(schema, {io});
  return rest;
}

const json = (schema: z.ZodType, io: 'input' | 'output') => ({
  'application/json': {schema: jsonSchema(schema, io)},
});

function parameters(place: 'path' | 'query', object?: z.ZodType) {
  if (!object) return [];
  const {properties = {}, required = []} = z.toJSONSchema(object, {
    io: 'input',
  });
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBody(route: Route) {
  const {body, uploadLimit} = route;
  if (uploadLimit)
    return {
      description: `A file of up to ${uploadLimit} bytes`,
      required: true,
      content: BYTES,
    };
  return (
    body && {
      required: !body.safeParse(undefined).success,
      content: json(inputsOf(route).body, 'input'),
    }
  );
}

const operation = (operationId: string, route: Route) => ({
  operationId,
  summary: route.summary,
  security: route.access === 'public' ? [] : [{accessToken: []}],
  'x-permission': route.access,
  'x-roles': ROLES.filter(
    role => admits(route.access, [role]) && !refusesReader(route, [role]),
  ),
  'x-narrowed-by': route.narrowedBy,
  parameters: [
    ...parameters('path', route.params),
    ...parameters('query', route.query),
  ],
  requestBody: requestBody(route),
  responses: {
    [route.status ?? 200]: {
      description: 'Done',
      content: route.download
        ? BYTES
        : route.reply && json(route.reply, 'output'),
    },
    default: {$ref: '#/components/responses/Refusal'},
  },
});

export function openApiDocument() {
  const paths: Record<
    string,
    Record<string, ReturnType<typeof operation>>
  > = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const methods = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Stockslip',
      version,
      description:
        'A field or query parameter that is not listed is refused with 400, and named in `error.fields` as `unknown`.',
    },
    paths,
    components: {
      securitySchemes: {
        accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
      },
      responses: {
        Refusal: {
          description: 'Refused or failed',
          content: json(refusal, 'output'),
        },
      },
    },
  };
}
