import type { FilePickerAdapter, PickedFile } from "@/types/adapters/files";

import { resolveUri, writeCacheFile } from "../storage/blobStore";
import { chooseFiles } from "../storage/fileTransfer";

export const filePicker: FilePickerAdapter = {
  async pickFile(): Promise<PickedFile | null> {
    const [file] = await chooseFiles("", false);
    if (!file) {
      return null;
    }
    return { uri: await writeCacheFile(file.name, file), name: file.name, sizeBytes: file.size };
  },
  pickDirectory: async () => resolveUri("external", "Downloads"),
};
