import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileAdapter } from "@/shared/lib/adapters/files";

export const nativeFiles: FileAdapter = {
  // expo/fetch uploads an expo-file-system File, but not React Native's { uri } form part.
  openFile: async (uri) => new File(uri),
  shareFile: async ({ name, mimeType, content }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
