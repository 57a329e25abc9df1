import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads expo-camera's WebAssembly decoder from this server. Its default source is a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({
    overrides: { locateFile: getDecoderUrl },
    fireImmediately: true,
  });
}

function getDecoderUrl(): string {
  return Asset.fromModule(decoderAsset).uri;
}
