import { findIncomingFiles } from "@/lib/backup/findIncomingFiles";

import { buildMedia } from "../../fixtures/builders";

const media = Array.from({ length: 500 }, () => buildMedia({ individualId: "individual" }));
const records = { individuals: [], media };
const backup = { manifest: { kind: "backup" }, snapshot: records, fileUris: new Map() };

it("reports progress while it checks stored files", async () => {
  const fileSystem = { resolveDocumentUri: (path) => path, getFileSize: async () => 1 };
  const onProgress = jest.fn();

  await findIncomingFiles(fileSystem, backup, records, { onProgress });

  expect(new Set(onProgress.mock.calls.flat()).size).toBeGreaterThan(2);
});

it("stops checking files when cancelled", async () => {
  const fileSystem = { resolveDocumentUri: (path) => path, getFileSize: jest.fn(async () => 1) };
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const result = findIncomingFiles(fileSystem, backup, records, options);

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
  expect(fileSystem.getFileSize.mock.calls.length).toBeLessThan(media.length);
});
