import { describe, expect, it } from 'vitest';

import { buildLabels } from '../../mobile/scripts/map/build-labels';
import { buildTiles } from '../../mobile/scripts/map/build-tiles';
import {
  parseBounds,
  parseSource,
  type Position,
  type SourceFeature,
} from '../../mobile/scripts/map/parse-source';
import { smoothGeometry } from '../../mobile/scripts/map/smooth-geometry';

// The north-west corner of tile 14/8192/8192 is at 0°, 0°, where the projection is linear.
const ORIGIN_TILE = '14/8192/8192';
const DEGREES_PER_UNIT = 360 / 2 ** 14 / 4096;
const bounds = { west: 0, south: -0.04, east: 0.04, north: 0 };

const toPosition = (x: number, y: number): Position => [
  x * DEGREES_PER_UNIT,
  -y * DEGREES_PER_UNIT,
];

const createRoad = (...coordinates: Position[]): SourceFeature => ({
  tags: { highway: 'primary', name: 'Main Road' },
  geometry: { type: 'LineString', coordinates },
});

const createSquare = (min: number, max: number) => [
  toPosition(min, min),
  toPosition(max, min),
  toPosition(max, max),
  toPosition(min, max),
  toPosition(min, min),
];

describe('buildTiles', () => {
  const shortRoad = createRoad(toPosition(1000, 1000), toPosition(3000, 2000));

  it('draws a road at its projected position in its tile', () => {
    expect(buildTiles([shortRoad], bounds)[ORIGIN_TILE]).toEqual({
      primary: 'M1000 1000l2000 1000',
    });
  });

  it('stores no empty tile', () => {
    expect(Object.keys(buildTiles([shortRoad], bounds))).toEqual(['12/2048/2048', ORIGIN_TILE]);
  });

  it('continues a road into the adjacent tile from beyond its edge', () => {
    const road = createRoad(toPosition(1000, 1000), toPosition(5096, 1000));
    expect(buildTiles([road], bounds)['14/8193/8192']).toEqual({ primary: 'M-160 1000l1160 0' });
  });

  it('winds an island opposite to its lake, so that it is not filled', () => {
    const lake: SourceFeature = {
      tags: { natural: 'water' },
      geometry: {
        type: 'Polygon',
        coordinates: [createSquare(1000, 3000), createSquare(1500, 2000)],
      },
    };
    expect(buildTiles([lake], bounds)[ORIGIN_TILE]?.water).toBe(
      'M1000 1000l2000 0 0 2000-2000 0 0-2000zM1500 1500l0 500 500 0 0-500-500 0z',
    );
  });

  it('refuses bounds that contain no feature', () => {
    const distantBounds = { west: 10, south: 10, east: 10.1, north: 10.1 };
    expect(() => buildTiles([shortRoad], distantBounds)).toThrow('No road, water or park');
  });

  it('refuses bounds wider than one degree', () => {
    expect(() => buildTiles([shortRoad], { ...bounds, east: 40 })).toThrow('the limit is 1°');
  });
});

describe('buildLabels', () => {
  const createLandmark = (coordinates: Position): SourceFeature => ({
    tags: { name: 'لال چوک', 'name:en': 'Lal Chowk', 'name:hi': 'लाल चौक' },
    geometry: { type: 'Point', coordinates },
  });

  it('takes the English and Hindi names', () => {
    expect(buildLabels([createLandmark([0.01, -0.01])], bounds)).toMatchObject([
      { name: 'Lal Chowk', hindiName: 'लाल चौक' },
    ]);
  });

  it('omits a landmark outside the bounds', () => {
    expect(buildLabels([createLandmark([1, 1])], bounds)).toEqual([]);
  });

  it('keeps the name of a westbound road upright', () => {
    const road = createRoad(toPosition(3000, 3000), toPosition(1000, 1000));
    expect(buildLabels([road], bounds)).toMatchObject([{ baseline: { angle: 45 } }]);
  });

  it('labels each straight section of a road that turns', () => {
    const road = createRoad(toPosition(500, 500), toPosition(2000, 500), toPosition(3000, 1500));
    expect(buildLabels([road], bounds).map((label) => label.baseline?.angle)).toEqual([0, 45]);
  });
});

describe('smoothGeometry', () => {
  it('passes through every control point', () => {
    const coordinates: Position[] = [
      [1, 1],
      [2, 1.5],
      [3, 1],
    ];
    expect(smoothGeometry({ type: 'LineString', coordinates }).coordinates).toEqual(
      expect.arrayContaining(coordinates),
    );
  });
});

describe('parseSource', () => {
  const createCollection = (geometry: unknown) =>
    JSON.stringify({ type: 'FeatureCollection', features: [{ properties: null, geometry }] });

  it('accepts a byte order mark', () => {
    const text = `\uFEFF${createCollection({ type: 'Point', coordinates: [74.8, 34] })}`;
    expect(parseSource(text, 'city.geojson')).toHaveLength(1);
  });

  it('skips a feature without geometry', () => {
    expect(parseSource(createCollection(null), 'city.geojson')).toEqual([]);
  });

  it('names a file that is not JSON', () => {
    expect(() => parseSource('<osm/>', 'city.osm')).toThrow('city.osm is not valid JSON');
  });

  it('names the feature whose line has one position', () => {
    const text = createCollection({ type: 'LineString', coordinates: [[74.8, 34]] });
    expect(() => parseSource(text, 'city.geojson')).toThrow('features[0].geometry.coordinates');
  });

  it('refuses coordinates in metres', () => {
    const text = createCollection({ type: 'Point', coordinates: [8329400, 4038700] });
    expect(() => parseSource(text, 'city.geojson')).toThrow('expected WGS 84');
  });
});

describe('parseBounds', () => {
  it('accepts spaces after the commas', () => {
    expect(parseBounds('0, -0.04, 0.04, 0')).toEqual(bounds);
  });

  it.each(['74,34,75', '75,34,74,35', 'a,b,c,d'])('refuses "%s"', (text) => {
    expect(() => parseBounds(text)).toThrow('west,south,east,north');
  });
});
