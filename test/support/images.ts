/** Creates and uploads test images. */
import sharp from 'sharp';

export function createImage({ width = 40, height = 40, format = 'jpeg' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .toFormat(format, { optimiseCoding: false })
    .toBuffer();
}

/** Returns the URL of the player's new photo. */
export async function uploadPhoto(player) {
  const form = new FormData();
  form.set('photo', new Blob([await createImage()]), 'photo.jpg');
  const { photoUrl } = await player.post('/me/photo', form);
  return photoUrl;
}
