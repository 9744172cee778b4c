import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { FILE_TYPES, type Files } from "@/lib/files/files";

export const deviceFiles: Files = {
  async shareFile({ baseName, extension, content }) {
    const file = new File(Paths.cache, `${baseName}.${extension}`);
    file.create({ overwrite: true });
    await file.write(content);
    const { mimeType, uti } = FILE_TYPES[extension];
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },

  async pickFile() {
    // No type filter: mail and cloud apps often label a JSON file as application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
