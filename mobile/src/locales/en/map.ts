export const map = {
  title: 'Pickup hub',
  frameTitle: 'Map of the pickup hub',
  open: 'Open the map: %{name}, %{address}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recentre: 'Centre on the hub',
  orientationCredit: 'Orientation map · Places © OpenStreetMap',
  streetCredit: '© OpenStreetMap contributors',
  loadFailed: 'The map didn’t open. Your phone may be out of storage.',
  unavailable: {
    title: 'No map for this address',
    message: 'Show the address to your driver, or ask Support for directions.',
  },
};
