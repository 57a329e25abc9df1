import type { GearItem, StaffVehicle } from '@zoji/core/contract';
import { createGearItem } from '@zoji/server/catalogue/gear';
import { createVehicle } from '@zoji/server/catalogue/vehicles';
import type { ServerContext } from '@zoji/server/context';
import { storePhoto } from '@zoji/server/photos/photo-store';
import { updateSettings } from '@zoji/server/settings/update-settings';

import { renderPosters } from '../sample-data/artwork/render-posters';
import { SAMPLE_FLEET } from '../sample-data/fleet';
import { SAMPLE_GEAR } from '../sample-data/gear';

export interface SampleCatalogue {
  vehicles: StaffVehicle[];
  gearItems: GearItem[];
}

const SAMPLE_SETTINGS = {
  hubName: 'Zoji hub, Srinagar',
  hubAddress: 'Beside the Tourist Reception Centre, TRC Road, Srinagar 190001',
  hubLatitude: 34.0742,
  hubLongitude: 74.8244,
  supportPhone: '+919000000000',
};

export async function seedCatalogue(context: ServerContext): Promise<SampleCatalogue> {
  await updateSettings(context, SAMPLE_SETTINGS);

  const vehicleInputs = await Promise.all(
    SAMPLE_FLEET.map(async ({ artwork, ...vehicle }) => {
      const posters = await renderPosters(artwork);
      const photos = await Promise.all(posters.map((poster) => storePhoto(context, poster)));
      return { ...vehicle, photos: photos.map((photo) => photo.url) };
    }),
  );

  // Inserted one at a time, because lists show the catalogue in insertion order.
  const catalogue: SampleCatalogue = { vehicles: [], gearItems: [] };
  for (const input of vehicleInputs) catalogue.vehicles.push(await createVehicle(context, input));
  for (const input of SAMPLE_GEAR) catalogue.gearItems.push(await createGearItem(context, input));
  return catalogue;
}
