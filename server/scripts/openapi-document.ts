import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import * as contract from '@zoji/core/contract';
import type { RouteDefinition } from '@zoji/core/contract';
import { z } from 'zod';

/** Models that the document defines once, as components, and refers to by name. */
const NAMED_SCHEMAS = {
  Block: contract.blockSchema,
  Booking: contract.bookingSchema,
  BookingChange: contract.bookingChangeSchema,
  CancelPreview: contract.cancelPreviewSchema,
  CounterRecord: contract.counterRecordSchema,
  Error: contract.errorBodySchema,
  GearItem: contract.gearItemSchema,
  GearLine: contract.gearLineSchema,
  Payment: contract.paymentSchema,
  Quote: contract.quoteSchema,
  Receipt: contract.receiptSchema,
  Settings: contract.settingsSchema,
  StaffVehicle: contract.staffVehicleSchema,
  SupportMessage: contract.supportMessageSchema,
  SupportThread: contract.supportThreadSchema,
  Trip: contract.tripSchema,
  User: contract.userSchema,
  Vehicle: contract.vehicleSchema,
};
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

function describeBody({
  body,
  rawBody,
}: RouteDefinition): NonNullable<RouteConfig['request']>['body'] {
  if (body) return { content: { 'application/json': { schema: body } } };
  return (
    rawBody && {
      description: `At most ${rawBody.maxBytes} bytes.`,
      content: { '*/*': { schema: BINARY_SCHEMA } },
    }
  );
}

function describeSuccess({ reply, replyContentType }: RouteDefinition): RouteConfig['responses'] {
  const description = 'Success';
  if (reply) return { 200: { description, content: { 'application/json': { schema: reply } } } };
  if (replyContentType)
    return { 200: { description, content: { [replyContentType]: { schema: BINARY_SCHEMA } } } };
  return { 204: { description } };
}

function describeRoute(key: string, route: RouteDefinition): RouteConfig {
  const [method = '', path = ''] = key.split(' ');
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: contract.errorBodySchema } },
      },
    },
  };
}

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const [key, route] of Object.entries(contract.routes))
    registry.registerPath(describeRoute(key, route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Zoji API',
      version: '1.0.0',
      description:
        'Amounts are integer paise. Instants are ISO 8601 with an offset. Dates are in Asia/Kolkata.',
    },
  });
}
