/** In a browser, a picked file's `uri` is a blob: address. */
export async function readFileBytes(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}
