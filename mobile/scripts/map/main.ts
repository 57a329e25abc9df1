import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { loadOrientationMap, loadStreetMap } from './load-map-data';
import { MapBuildError } from './map-build-error';
import { parseBounds } from './parse-source';
import { renderPage } from './render-page';

const ASSET_DIRECTORY = fileURLToPath(new URL('../../assets/map', import.meta.url));

async function buildMap(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      bounds: { type: 'string' },
      output: { type: 'string', default: ASSET_DIRECTORY },
      roads: { type: 'string', multiple: true, default: [] },
      rivers: { type: 'string', multiple: true, default: [] },
      lakes: { type: 'string', multiple: true, default: [] },
      parks: { type: 'string', multiple: true, default: [] },
    },
  });
  const sources = [
    ...positionals.map((path) => ({ path })),
    ...values.roads.map((path) => ({ path, defaultTags: { highway: 'secondary' } })),
    ...values.rivers.map((path) => ({ path, defaultTags: { waterway: 'river' } })),
    ...values.lakes.map((path) => ({ path, defaultTags: { natural: 'water' } })),
    ...values.parks.map((path) => ({ path, defaultTags: { leisure: 'park' } })),
  ];
  const bounds = values.bounds === undefined ? undefined : parseBounds(values.bounds);
  const data =
    sources.length > 0 ? await loadStreetMap(sources, bounds) : await loadOrientationMap(bounds);
  const html = await renderPage(data);

  const pagePath = join(values.output, 'hub-map.html');
  await mkdir(values.output, { recursive: true });
  await writeFile(pagePath, html);
  await writeFile(join(values.output, 'bounds.json'), `${JSON.stringify(data.bounds)}\n`);
  console.log(
    `Wrote ${pagePath}: ${data.kind} map, ${Object.keys(data.tiles).length} tiles, ${data.labels.length} labels, ${Buffer.byteLength(html)} bytes.`,
  );
}

buildMap().catch((error: unknown) => {
  console.error(error instanceof MapBuildError ? error.message : error);
  process.exitCode = 1;
});
