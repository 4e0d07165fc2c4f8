import * as z from 'zod';
import { fileAnswer, noContent } from '../../core/contracts/fields';
import {
  pathParameters,
  successStatus,
  type Operation,
} from '../../core/contracts/operation';
import { problemSchema } from '../../core/contracts/problem';

const jsonSchema = (
  schema: z.ZodType,
  io: 'input' | 'output',
): z.core.JSONSchema.JSONSchema =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });

function describeOutput({ output }: Operation): object | undefined {
  if (output === noContent) {
    return undefined;
  }
  return output === fileAnswer
    ? { '*/*': {} }
    : { 'application/json': { schema: jsonSchema(output, 'output') } };
}

function describeOperation(operation: Operation): object {
  const { properties = {}, required = [] } = jsonSchema(
    operation.input,
    'input',
  );
  const inPath = pathParameters(operation);
  const isParameter = (name: string): boolean =>
    operation.method === 'GET' || inPath.includes(name);
  const fields = Object.entries(properties);
  const body = {
    type: 'object',
    properties: Object.fromEntries(
      fields.filter(([name]) => !isParameter(name)),
    ),
    required: required.filter(name => !isParameter(name)),
  };
  return {
    summary: operation.summary,
    description: `Access: ${[operation.access].flat().join(', ')}`,
    security: operation.access === 'public' ? [] : [{ bearer: [] }],
    parameters: fields
      .filter(([name]) => isParameter(name))
      .map(([name, schema]) => ({
        name,
        schema,
        in: inPath.includes(name) ? 'path' : 'query',
        required: required.includes(name),
      })),
    requestBody:
      operation.method === 'GET'
        ? undefined
        : {
            content: {
              [operation.uploadMegabytes
                ? 'multipart/form-data'
                : 'application/json']: { schema: body },
            },
          },
    responses: {
      [successStatus(operation)]: {
        description: 'Done',
        content: describeOutput(operation),
      },
      default: { $ref: '#/components/responses/problem' },
    },
  };
}

export function openApiDocument(
  operations: Operation[],
  publicUrl: string,
): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const operation of operations) {
    (paths[operation.path.replace(/:(\w+)/g, '{$1}')] ??= {})[
      operation.method.toLowerCase()
    ] = describeOperation(operation);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Plinthbook', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        problem: {
          description: 'Refused',
          content: {
            'application/problem+json': {
              schema: jsonSchema(problemSchema, 'output'),
            },
          },
        },
      },
    },
  };
}
