import type { z } from 'zod';

export interface RouteDefinition {
  summary: string;
  /** `public` accepts an optional token, `user` any signed-in account, `staff` that role only. */
  access: 'public' | 'user' | 'staff';
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON request body. */
  body?: z.ZodType;
  /** A request body that the handler receives as bytes. */
  rawBody?: { maxBytes: number };
  /** A JSON reply. A route with neither `reply` nor `replyContentType` answers 204. */
  reply?: z.ZodType;
  /** A reply that the handler writes itself, such as an image, a PDF or a CSV stream. */
  replyContentType?: string;
}

export type RouteDefinitions = Record<
  `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`,
  RouteDefinition
>;
