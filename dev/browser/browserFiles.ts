import { FILE_TYPES, type Files } from "@/lib/files/files";

/** Shares a file as a download, and picks one through a file input. */
export const browserFiles: Files = {
  async shareFile({ baseName, extension, content }) {
    const link = document.createElement("a");
    link.download = `${baseName}.${extension}`;
    link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[extension].mimeType }));
    link.click();
  },

  pickFile() {
    const input = document.createElement("input");
    input.type = "file";
    return new Promise((resolve) => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  },
};
