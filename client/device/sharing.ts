import { shareAsync } from "expo-sharing";

import type { SharingAdapter } from "@/types/adapters/sharing";

export const sharingAdapter: SharingAdapter = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
