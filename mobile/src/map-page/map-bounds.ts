export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export function isWithinBounds({ latitude, longitude }: Coordinates, bounds: MapBounds): boolean {
  return (
    latitude > bounds.south &&
    latitude < bounds.north &&
    longitude > bounds.west &&
    longitude < bounds.east
  );
}

/** Returns null when `hub` has no coordinates or the tiles within `bounds` do not cover them. */
export function getHubPin(
  hub: { hubLatitude: number | null; hubLongitude: number | null },
  bounds: MapBounds,
): Coordinates | null {
  if (hub.hubLatitude === null || hub.hubLongitude === null) return null;
  const pin = { latitude: hub.hubLatitude, longitude: hub.hubLongitude };
  return isWithinBounds(pin, bounds) ? pin : null;
}
