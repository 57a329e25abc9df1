import { z } from 'zod';

import type { MapBounds } from '../../src/map-page/map-bounds';
import { MapBuildError } from './map-build-error';

const RANGE_MESSAGE = 'expected WGS 84 [longitude, latitude] in degrees';
const longitudeSchema = z.number().min(-180, RANGE_MESSAGE).max(180, RANGE_MESSAGE);
const latitudeSchema = z.number().min(-85, RANGE_MESSAGE).max(85, RANGE_MESSAGE);
const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number());
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema).min(1) }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

const boundsSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west < east && south < north)
  .transform(([west, south, east, north]) => ({ west, south, east, north }));

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: geometrySchema.nullable(),
    }),
  ),
});

export type Position = z.infer<typeof positionSchema>;
export type Geometry = z.infer<typeof geometrySchema>;

export interface SourceFeature {
  tags: Record<string, unknown>;
  geometry: Geometry;
}

function parseJson(text: string, fileName: string): unknown {
  try {
    // trim() also removes the byte order mark that some Windows tools write.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new MapBuildError(`${fileName} is not valid JSON: ${(error as SyntaxError).message}`);
  }
}

export function parseSource(text: string, fileName: string): SourceFeature[] {
  const result = collectionSchema.safeParse(parseJson(text, fileName));
  if (!result.success) {
    const firstIssue = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
    throw new MapBuildError(`${fileName} is not a valid GeoJSON FeatureCollection:\n${firstIssue}`);
  }
  return result.data.features.flatMap(({ properties, geometry }) =>
    geometry ? { tags: properties ?? {}, geometry } : [],
  );
}

export function parseBounds(text: string): MapBounds {
  const result = boundsSchema.safeParse(text.split(',').map(parseFloat));
  if (!result.success) {
    throw new MapBuildError(`--bounds must be west,south,east,north in degrees; got "${text}".`);
  }
  return result.data;
}
