import { ERROR_STATUSES, errorResponseSchema, type Endpoint } from '@tandem/core';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

type JsonObject = Record<string, unknown>;

const SECURITY_BY_ACCESS: Record<Endpoint['access'], JsonObject[]> = {
  public: [],
  member: [{ accessToken: [] }],
  backOffice: [{ backOfficeKey: [] }],
};

/** A rule that JSON Schema cannot express, such as `v.check`, is left out. The server still enforces it. */
function convertSchema(schema: v.GenericSchema, typeMode: 'input' | 'output'): JsonSchema {
  const { $schema, ...jsonSchema } = toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore', typeMode });
  return jsonSchema;
}

function describeParameters(schema: v.GenericSchema | undefined, location: 'path' | 'query'): JsonObject[] {
  const { properties = {}, required = [] } = schema ? convertSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRawContent(mediaTypes: readonly string[]): JsonObject {
  return Object.fromEntries(mediaTypes.map((mediaType) => [mediaType, {}]));
}

function describeJsonContent(schema: v.GenericSchema, typeMode: 'input' | 'output'): JsonObject {
  return { 'application/json': { schema: convertSchema(schema, typeMode) } };
}

function describeOperation(endpoint: Endpoint): JsonObject {
  const { summary, access, params, query, body, requestMediaTypes, response, responseMediaTypes } = endpoint;
  const requestContent = requestMediaTypes
    ? describeRawContent(requestMediaTypes)
    : body && describeJsonContent(body, 'input');
  const responseContent = responseMediaTypes
    ? describeRawContent(responseMediaTypes)
    : describeJsonContent(response, 'output');
  return {
    summary,
    tags: [access],
    security: SECURITY_BY_ACCESS[access],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      200: { description: 'Success', content: responseContent },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

export function buildOpenApiDocument(endpoints: Endpoint[]): JsonObject {
  const paths: Record<string, JsonObject> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
  }
  const errorCodes = Object.entries(ERROR_STATUSES).map(([code, status]) => `${code} (${status})`);
  return {
    openapi: '3.1.0',
    info: { title: 'Tandem API', version: '1' },
    paths,
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        backOfficeKey: { type: 'http', scheme: 'bearer' },
      },
      responses: {
        error: {
          description: `A refusal. Its code is one of: ${errorCodes.join(', ')}.`,
          content: describeJsonContent(errorResponseSchema, 'output'),
        },
      },
    },
  };
}
