import * as ImagePicker from "expo-image-picker";

export type PhotoSource = "camera" | "library";

export class CameraPermissionError extends Error {}

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: "images",
  // The server keeps 60 KB, so a higher quality would only lengthen the upload.
  quality: 0.4,
  // Makes iOS convert HEIC, which the server does not decode, to JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError("The camera permission is denied.");
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

/** Returns the photo's local URI, or null when the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const { assets } =
    source === "camera"
      ? await launchCamera()
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  return assets?.[0]?.uri ?? null;
}
