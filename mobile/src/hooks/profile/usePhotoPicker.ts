/** Picks a photo and makes it a small JPEG: the server reads no HEIC, and uploads should be quick. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

const SHORT_SIDE = 768;

/** The system's own picker needs no permission. */
async function pickJpeg(): Promise<string | undefined> {
  const { launchImageLibraryAsync } = await import('expo-image-picker');
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  const [photo] = assets ?? [];
  if (!photo) return undefined;

  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const size = photo.width < photo.height ? { width: SHORT_SIDE } : { height: SHORT_SIDE };
  const image = await ImageManipulator.manipulate(photo.uri).resize(size).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
}

export function usePhotoPicker(
  onPicked: (uri: string) => void,
): UseMutationResult<string | undefined, unknown, void> {
  return useMutation({ mutationFn: pickJpeg, onSuccess: (uri) => uri && onPicked(uri) });
}
