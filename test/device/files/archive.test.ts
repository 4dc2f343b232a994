import { File, Paths } from "expo-file-system";
import * as ZipArchive from "react-native-zip-archive";

import { archiveAdapter } from "@/device/files/archive";

import { createFile, resetFileSystem } from "./fixtures";

jest.mock("react-native-zip-archive");

const library = jest.mocked(ZipArchive);
const { ErrorCodes } = ZipArchive;
const DIRECTORY_URI = "file:///mock/cache/my%20staging";
const DIRECTORY_PATH = "/mock/cache/my staging";
const ARCHIVE_URI = "file:///mock/cache/export/Zo%C3%AB.zip";
const ARCHIVE_PATH = "/mock/cache/export/Zoë.zip";
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  library.subscribe.mockReturnValue({ remove: removeSubscription });
});
afterEach(resetFileSystem);

describe("createArchive", () => {
  it("passes decoded paths and the abort signal", async () => {
    const { signal } = new AbortController();

    await archiveAdapter.createArchive(DIRECTORY_URI, ARCHIVE_URI, { signal });

    expect(library.zip).toHaveBeenCalledWith([DIRECTORY_PATH], ARCHIVE_PATH, {
      compressionLevel: 1,
      signal,
    });
  });

  it("encrypts with AES-256", async () => {
    await archiveAdapter.createArchive(DIRECTORY_URI, ARCHIVE_URI, { password: "secret" });

    expect(library.zipWithPassword).toHaveBeenCalledWith(
      [DIRECTORY_PATH],
      ARCHIVE_PATH,
      "secret",
      expect.objectContaining({ encryptionMethod: "AES-256" }),
    );
  });

  it("deletes an existing archive, to which Android would append", async () => {
    const previousArchive = createFile(ARCHIVE_URI);

    await archiveAdapter.createArchive(DIRECTORY_URI, ARCHIVE_URI, {});

    expect(previousArchive.exists).toBe(false);
  });

  it("reports progress as a fraction", async () => {
    const onProgress = jest.fn();
    library.zip.mockImplementation(async () => {
      library.subscribe.mock.lastCall?.[0]({ progress: 0.25, filePath: "" });
      return ARCHIVE_PATH;
    });

    await archiveAdapter.createArchive(DIRECTORY_URI, ARCHIVE_URI, { onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it("deletes the partial archive after cancellation", async () => {
    library.zip.mockImplementation(() => {
      createFile(ARCHIVE_URI);
      return Promise.reject({ code: ErrorCodes.CANCELLED });
    });

    await expect(
      archiveAdapter.createArchive(DIRECTORY_URI, ARCHIVE_URI, {}),
    ).rejects.toMatchObject({ code: "cancelled" });

    expect(new File(ARCHIVE_URI).exists).toBe(false);
  });
});

describe("inspectArchive", () => {
  it("describes files and omits directories", async () => {
    library.listContents.mockResolvedValue([
      { path: "media/", size: 0, compressedSize: 0, isDirectory: true, isEncrypted: false },
      { path: "media/a.jpg", size: 90, compressedSize: 80, isDirectory: false, isEncrypted: true },
    ]);

    expect(await archiveAdapter.inspectArchive(ARCHIVE_URI)).toEqual({
      isEncrypted: true,
      entries: [{ path: "media/a.jpg", uncompressedBytes: 90 }],
    });
  });

  it.each([ErrorCodes.FILE_NOT_FOUND, ErrorCodes.UNZIP])(
    "maps %s to invalidArchive",
    async (code) => {
      library.listContents.mockRejectedValue({ code });

      await expect(archiveAdapter.inspectArchive(ARCHIVE_URI)).rejects.toMatchObject({
        code: "invalidArchive",
      });
    },
  );
});

describe("extractArchive", () => {
  it("passes decoded paths, the password and the abort signal", async () => {
    const { signal } = new AbortController();

    await archiveAdapter.extractArchive(ARCHIVE_URI, DIRECTORY_URI, { password: "secret", signal });

    expect(library.unzipWithPassword).toHaveBeenCalledWith(ARCHIVE_PATH, DIRECTORY_PATH, "secret", {
      signal,
    });
  });

  it.each([
    [ErrorCodes.CANCELLED, "cancelled"],
    [ErrorCodes.WRONG_PASSWORD, "wrongPassword"],
    [ErrorCodes.UNSAFE_PATH, "unsafeArchiveEntry"],
    [ErrorCodes.CORRUPT_ARCHIVE, "invalidArchive"],
    [ErrorCodes.UNZIP, "invalidArchive"],
  ])("maps %s to %s", async (nativeCode, code) => {
    library.unzip.mockRejectedValue({ code: nativeCode });

    await expect(
      archiveAdapter.extractArchive(ARCHIVE_URI, DIRECTORY_URI, {}),
    ).rejects.toMatchObject({ code });
  });

  it("maps an unspecified failure on a full disk to storageFull", async () => {
    library.unzip.mockRejectedValue({ code: ErrorCodes.UNZIP });
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);

    await expect(
      archiveAdapter.extractArchive(ARCHIVE_URI, DIRECTORY_URI, {}),
    ).rejects.toMatchObject({ code: "storageFull" });
  });

  it("removes its progress subscription after a failure", async () => {
    library.unzip.mockRejectedValue({ code: ErrorCodes.UNZIP });

    await expect(archiveAdapter.extractArchive(ARCHIVE_URI, DIRECTORY_URI, {})).rejects.toThrow();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
