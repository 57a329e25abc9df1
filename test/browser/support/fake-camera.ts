import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const FRAME = { width: 640, height: 480 };
const NEUTRAL_CHROMA = 128;
const VIDEO_PATH = path.resolve(`.artifacts/camera/${process.env.TEST_PARALLEL_INDEX}.y4m`);

/** Covers starting the camera and compiling the decoder on a busy machine. */
export const SCAN_TIMEOUT = { timeout: 45_000 };

export const FAKE_CAMERA_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  // A test that wants the camera grants the permission beforehand.
  '--deny-permission-prompts',
];

/** Writes `image` as the one-frame video that Chromium plays when it next opens its camera. */
export async function setCameraImage(image: Buffer) {
  const luma = await sharp(image)
    .resize({ ...FRAME, fit: 'contain' })
    .flatten()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await writeFile(
    VIDEO_PATH,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]),
  );
}
