import sharp from 'sharp';

function createSamplePhoto() {
  return sharp({ create: { width: 640, height: 400, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

/** Returns the photo's relative URL. */
export async function uploadSamplePhoto(staff): Promise<string> {
  return (
    await staff
      .post('/staff/photos')
      .send(await createSamplePhoto())
      .expect(200)
  ).body.url;
}
