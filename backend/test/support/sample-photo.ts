import type { Photo } from '@trip-planner/rules';
import sharp from 'sharp';
import type { Caller } from './callers';

export const PHOTO_FIELDS = { attractionId: 'rome-pantheon', credit: 'A test', licence: 'CC0' };

export function samplePhoto() {
  return sharp({ create: { width: 32, height: 24, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

export async function uploadSamplePhoto(editor: Caller) {
  const file = await samplePhoto();
  const { body } = await editor
    .post('/editor/photos')
    .field(PHOTO_FIELDS)
    .attach('file', file, 'photo.png')
    .expect(201);
  return body as Photo;
}
