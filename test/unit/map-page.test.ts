import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { loadOrientationMap, loadStreetMap } from '../../mobile/scripts/map/load-map-data';
import { MAX_PAGE_BYTES, renderPage } from '../../mobile/scripts/map/render-page';

const orientationMap = await loadOrientationMap();

describe('the orientation map', () => {
  it('has the Tourist Reception Centre at its true position', () => {
    expect(orientationMap.labels).toContainEqual(
      expect.objectContaining({
        name: 'Tourist Reception Centre',
        latitude: 34.0742,
        longitude: 74.8244,
      }),
    );
  });

  it('has a Hindi name for every label', () => {
    expect(orientationMap.labels.filter((label) => !label.hindiName)).toEqual([]);
  });
});

describe('loadStreetMap', () => {
  async function writeUntaggedSource() {
    const directory = await mkdtemp(join(tmpdir(), 'zoji-map-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const path = join(directory, 'lines.geojson');
    const geometry = {
      type: 'LineString',
      coordinates: [
        [74.8, 34.05],
        [74.83, 34.08],
      ],
    };
    await writeFile(path, JSON.stringify({ type: 'FeatureCollection', features: [{ geometry }] }));
    return path;
  }

  it('takes its bounds from the extent of the features', async () => {
    const source = { path: await writeUntaggedSource(), defaultTags: { highway: 'secondary' } };
    const { bounds } = await loadStreetMap([source]);
    expect(bounds).toEqual({ west: 74.8, south: 34.05, east: 74.83, north: 34.08 });
  });

  it('refuses an untagged file that has no default tags', async () => {
    const path = await writeUntaggedSource();
    await expect(loadStreetMap([{ path }])).rejects.toThrow('Pass an untagged file with --roads');
  });
});

describe('renderPage', () => {
  it('declares a policy that allows no network source', async () => {
    expect(await renderPage(orientationMap)).toMatch(
      /"default-src 'none'; script-src 'sha256-\S+'; style-src 'sha256-\S+'; font-src data:; base-uri 'none'; form-action 'none'"/,
    );
  });

  it('keeps markup in a name from closing the script element', async () => {
    const labels = orientationMap.labels.map((label) => ({ ...label, name: '</script><b>' }));
    const html = await renderPage({ ...orientationMap, labels });
    expect(html.match(/<\/script>/g)).toHaveLength(1);
  });

  it('refuses a page over the size limit', async () => {
    const tiles = { '14/0/0': { street: 'M0 0l1 1'.repeat(MAX_PAGE_BYTES / 8) } };
    await expect(renderPage({ ...orientationMap, tiles })).rejects.toThrow('the limit is 999000');
  });
});
