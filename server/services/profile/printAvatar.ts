/** A script that writes the avatar of the image at argv[2] to stdout, or nothing if it is corrupt. */
import { renderAvatar } from './avatar';

const [imagePath = ''] = process.argv.slice(2);
process.stdout.write((await renderAvatar(imagePath)) ?? '');
