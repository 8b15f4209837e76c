import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

import { ApiError } from "@/shared/lib/api/api-error";

/** The server stores no more, so a larger photo would only cost prepaid data. */
const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.7;

/** Returns the URI of a JPEG copy. This also converts HEIC, which the server does not decode. */
export async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync().catch(() => {
    throw new ApiError("invalid_image");
  });
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return savedImage.uri;
}
