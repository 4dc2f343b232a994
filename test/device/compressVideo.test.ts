import { setImmediate as flushPromises } from "node:timers/promises";
import { Video } from "react-native-compressor";

import { compressVideo } from "@/device/compressVideo";

import { createCacheFile } from "./files/fixtures";

jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const compress = jest.mocked(Video.compress);
const source = createCacheFile("source.mov");

async function startJob() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  let nativeJob!: {
    resolve(uri: string): void;
    reject(error: Error): void;
    emitProgress?(fraction: number): void;
  };
  compress.mockImplementationOnce((_uri, options, emitProgress) => {
    options?.getCancellationId?.("job-1");
    return new Promise((resolve, reject) => {
      nativeJob = { resolve, reject, emitProgress };
    });
  });
  const result = compressVideo(source.uri, { onProgress, signal: controller.signal });
  await flushPromises();
  return { controller, onProgress, nativeJob, result };
}

beforeEach(() => jest.resetAllMocks());

it("compresses to a long side of 1280 pixels", async () => {
  compress.mockResolvedValue("file:///output.mp4");

  expect(await compressVideo(source.uri, {})).toBe("file:///output.mp4");
  expect(compress.mock.lastCall?.[1]).toMatchObject({ maxSize: 1280 });
});

it("reports progress as a fraction", async () => {
  const { nativeJob, onProgress } = await startJob();

  nativeJob.emitProgress?.(0.5);
  nativeJob.resolve(source.uri);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it("starts the next job only after the previous one settles", async () => {
  const { nativeJob, result } = await startJob();
  const nextResult = compressVideo("file:///next.mov", {});
  await flushPromises();
  expect(compress).toHaveBeenCalledTimes(1);

  nativeJob.reject(new Error("Compression Failed"));
  await Promise.allSettled([result, nextResult]);

  expect(compress).toHaveBeenCalledTimes(2);
});

it("does not start a job whose signal is already aborted", async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(compressVideo(source.uri, { signal: controller.signal })).rejects.toMatchObject({
    code: "cancelled",
  });
  expect(compress).not.toHaveBeenCalled();
});

it("cancels the native job on abort", async () => {
  const { controller, nativeJob, result } = await startJob();

  controller.abort();
  nativeJob.reject(new Error("Compression Failed"));

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
  expect(Video.cancelCompression).toHaveBeenCalledWith("job-1");
});

it("repeats a cancellation that the native job missed", async () => {
  const { controller, nativeJob, result } = await startJob();

  controller.abort();
  nativeJob.emitProgress?.(0.01);
  nativeJob.reject(new Error("Compression Failed"));
  await Promise.allSettled([result]);

  expect(Video.cancelCompression).toHaveBeenCalledTimes(2);
});

it("deletes output that completes after an abort", async () => {
  const output = createCacheFile("output.mp4");
  const { controller, nativeJob, result } = await startJob();

  controller.abort();
  nativeJob.resolve(output.uri);

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
  expect(output.exists).toBe(false);
});

it("keeps a skipped source after an abort", async () => {
  const { controller, nativeJob, result } = await startJob();

  controller.abort();
  nativeJob.resolve(source.uri);
  await Promise.allSettled([result]);

  expect(source.exists).toBe(true);
});

it("maps a full disk to storageFull", async () => {
  compress.mockRejectedValue(new Error("ENOSPC"));

  await expect(compressVideo(source.uri, {})).rejects.toMatchObject({ code: "storageFull" });
});
