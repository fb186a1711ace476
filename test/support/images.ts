import sharp from 'sharp';

export function plainImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function plainJpeg(width?, height?) {
  return plainImage(width, height).jpeg().toBuffer();
}

/** Posts a listing with a new photo, and returns the listing. */
export async function postWithPhoto(poster, fields = {}) {
  const { body: uploaded } = await poster.upload({ photo: await plainJpeg() });
  return (await poster.postListing({ ...fields, photoKey: uploaded.photoKey })).body;
}
