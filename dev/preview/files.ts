import type { FileAdapter } from "@/shared/lib/adapters/files";

export const browserFiles: FileAdapter = {
  openFile: async (uri) => (await fetch(uri)).blob(),
  shareFile: async ({ name, mimeType, content }) => {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
