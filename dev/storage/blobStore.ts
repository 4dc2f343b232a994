import { createId } from "@/lib/createId";
import { AppError } from "@/lib/errors";

import { getDeviceState } from "../simulator/deviceState";

// public/serviceWorker.js serves these URLs. Each volume is one Cache Storage cache.
const ROOT_URI = `${location.origin}/device/`;

type Volume = "documents" | "temporary" | "cache" | "external";

export function resolveUri(volume: Volume, relativePath: string): string {
  return joinUri(ROOT_URI + volume, relativePath);
}

export function joinUri(directoryUri: string, relativePath: string): string {
  const encodedPath = relativePath.split("/").map(encodeURIComponent).join("/");
  return `${directoryUri.replace(/\/$/, "")}/${encodedPath}`;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}

// expo-image-manipulator returns these URIs in a browser.
function isInMemoryUri(uri: string): boolean {
  return /^(blob|data):/.test(uri);
}

function openVolume(uri: string): Promise<Cache> {
  if (!uri.startsWith(ROOT_URI)) {
    throw new RangeError(`uri must start with ${ROOT_URI}, received ${uri}`);
  }
  return caches.open(uri.slice(ROOT_URI.length, uri.indexOf("/", ROOT_URI.length)));
}

export async function findBlob(uri: string): Promise<Blob | null> {
  const response = await (isInMemoryUri(uri) ? fetch(uri) : (await openVolume(uri)).match(uri));
  return response?.blob() ?? null;
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return blob;
}

async function putBlob(uri: string, blob: Blob): Promise<void> {
  await (await openVolume(uri)).put(uri, new Response(blob));
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  if (getDeviceState().isDiskFull) {
    throw new AppError("storageFull", `No space left for ${blob.size} bytes at uri ${uri}`);
  }
  await putBlob(uri, blob);
}

/** Stores the output of a picker or the camera. It ignores a full disk, so the app's copy fails. */
export async function writeCacheFile(fileName: string, blob: Blob): Promise<string> {
  const uri = resolveUri("cache", `${createId()}/${fileName}`);
  await putBlob(uri, blob);
  return uri;
}

export async function deleteBlob(uri: string): Promise<void> {
  if (isInMemoryUri(uri)) {
    URL.revokeObjectURL(uri);
  } else {
    await (await openVolume(uri)).delete(uri);
  }
}

/** Recursive. Returns unencoded paths relative to `directoryUri`. */
export async function listFilePaths(directoryUri: string): Promise<string[]> {
  const prefix = joinUri(directoryUri, "");
  const requests = await (await openVolume(prefix)).keys();
  return requests
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ url }) => decodeURIComponent(url.slice(prefix.length)));
}

export async function deleteAllVolumes(): Promise<void> {
  await Promise.all((await caches.keys()).map((cacheName) => caches.delete(cacheName)));
}
