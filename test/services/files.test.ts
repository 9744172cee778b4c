import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { deviceFiles } from "@/services/files";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const contents = new Map();
  class File {
    constructor(...segments) {
      this.uri = segments.join("/");
      this.size = contents.get(this.uri)?.length ?? 0;
    }
    create(options) {
      if (contents.has(this.uri) && !options?.overwrite) throw new Error("File already exists");
    }
    write(content) {
      contents.set(this.uri, content);
    }
    async text() {
      return contents.get(this.uri);
    }
  }
  return { File, Paths: { cache: "file:///cache" } };
});

test("shares a file URI with both platforms' type identifiers", async () => {
  await deviceFiles.shareFile({ baseName: "archive", extension: "csv", content: "Bird" });

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/archive.csv", {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
});

test("a second export with the same name replaces the first", async () => {
  await deviceFiles.shareFile({ baseName: "backup", extension: "json", content: "first" });
  await deviceFiles.shareFile({ baseName: "backup", extension: "json", content: "second" });
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///cache/backup.json" }] });

  const { byteCount, readText } = await deviceFiles.pickFile();

  expect([byteCount, await readText()]).toEqual([6, "second"]);
});

test("cancelling the picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});
