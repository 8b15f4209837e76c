import { deviceState } from "./device-state";

const OUTPUT_URI = "file:///cache/manipulated.jpg";

export const SaveFormat = { JPEG: "jpeg" };

/** The saved file holds the source's content, followed by the format and the size as JSON. */
function createContext(uri: string) {
  let size: object | undefined;

  async function saveAsync({ format }: { format: string }) {
    const content = `${deviceState.files.get(uri)} ${JSON.stringify({ format, size })}`;
    deviceState.files.set(OUTPUT_URI, content);
    return { uri: OUTPUT_URI };
  }

  return {
    resize: (newSize: object) => {
      size = newSize;
    },
    renderAsync: async () => {
      if (!deviceState.files.has(uri)) throw new Error(`Cannot decode ${uri}.`);
      return { saveAsync };
    },
  };
}

export const ImageManipulator = { manipulate: createContext };
