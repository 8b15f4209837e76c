import * as ImagePicker from "expo-image-picker";

import { resizePhoto } from "./resize-photo";

export type PhotoSource = "camera" | "library";

export class CameraPermissionError extends Error {}

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: "images", quality: 1 };

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError("The camera permission is denied.");
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

/** Returns the resized photo's local URI, or null when the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const { assets } =
    source === "camera"
      ? await launchCamera()
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  return assets?.[0] ? resizePhoto(assets[0]) : null;
}
