/** iOS and Android decode QR codes natively, so there is nothing to load. */
export function prepareDecoder(): Promise<void> {
  return Promise.resolve();
}
