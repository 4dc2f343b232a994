import { File, Paths } from "expo-file-system";

import { fileSystemAdapter as fileSystem } from "@/device/files/fileSystem";

import { createCacheFile, createDocumentFile, DISK_FULL_ERROR, resetFileSystem } from "./fixtures";

const destinationUri = fileSystem.resolveDocumentUri("media/a/photo.jpg");

afterEach(resetFileSystem);

it("percent-encodes a temporary path", () => {
  expect(fileSystem.resolveTemporaryUri("a/Zoë 50% #1.csv")).toBe(
    `${Paths.cache.uri}temporary/a/Zo%C3%AB%2050%25%20%231.csv`,
  );
});

it("returns the size in bytes", async () => {
  expect(await fileSystem.getFileSize(createCacheFile("a.txt", "Zoë").uri)).toBe(4);
});

it("returns a null size for a missing file", async () => {
  expect(await fileSystem.getFileSize(destinationUri)).toBeNull();
});

it("returns the available disk space", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1234);

  expect(await fileSystem.getAvailableBytes()).toBe(1234);
});

describe.each([
  ["copyFile", "copy", true],
  ["moveFile", "move", false],
] as const)("%s", (method, nativeMethod, isSourceKept) => {
  it("creates the parent directories", async () => {
    await fileSystem[method](createCacheFile("source", "new").uri, destinationUri);

    expect(await fileSystem.readText(destinationUri)).toBe("new");
  });

  it("overwrites the destination", async () => {
    await fileSystem.writeText(destinationUri, "old");

    await fileSystem[method](createCacheFile("source", "new").uri, destinationUri);

    expect(await fileSystem.readText(destinationUri)).toBe("new");
  });

  it(`${isSourceKept ? "keeps" : "removes"} the source`, async () => {
    const source = createCacheFile("source");

    await fileSystem[method](source.uri, destinationUri);

    expect(source.exists).toBe(isSourceKept);
  });

  it("leaves no partial file when the disk fills", async () => {
    jest.spyOn(File.prototype, nativeMethod).mockImplementation(async () => {
      new File(destinationUri).write("partial");
      throw DISK_FULL_ERROR;
    });

    await expect(
      fileSystem[method](createCacheFile("source").uri, destinationUri),
    ).rejects.toMatchObject({ code: "storageFull" });

    expect(new File(destinationUri).exists).toBe(false);
  });
});

it("writes text as UTF-8", async () => {
  await fileSystem.writeText(destinationUri, "ë");

  expect([...(await fileSystem.readBytes(destinationUri))]).toEqual([0xc3, 0xab]);
});

it("keeps the previous text when a write fails", async () => {
  await fileSystem.writeText(destinationUri, "old");
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw DISK_FULL_ERROR;
  });

  await expect(fileSystem.writeText(destinationUri, "new")).rejects.toMatchObject({
    code: "storageFull",
  });

  expect(await fileSystem.readText(destinationUri)).toBe("old");
});

it("deletes a file", async () => {
  const file = createDocumentFile("media/photo.jpg");

  await fileSystem.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

it("deletes a directory recursively", async () => {
  const file = createDocumentFile("media/a/photo.jpg");

  await fileSystem.deleteDirectory(fileSystem.resolveDocumentUri("media"));

  expect(file.exists).toBe(false);
});

it.each(["deleteFile", "deleteDirectory"] as const)(
  "%s ignores a missing entry",
  async (method) => {
    await expect(fileSystem[method](destinationUri)).resolves.toBeUndefined();
  },
);

it("reads bytes at an offset", async () => {
  const file = await fileSystem.openFile(createCacheFile("video.mp4", "abcdef").uri);

  expect(String.fromCharCode(...(await file.readBytes(file.sizeBytes - 2, 2)))).toBe("ef");
});

it("overwrites bytes at an offset without truncating", async () => {
  const { uri } = createCacheFile("video.mp4", "abcdef");
  const file = await fileSystem.openFile(uri);

  await file.writeBytes(2, new TextEncoder().encode("XY"));
  await file.closeFile();

  expect(await fileSystem.readText(uri)).toBe("abXYef");
});
