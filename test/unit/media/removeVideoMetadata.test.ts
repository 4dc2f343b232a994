import { removeVideoMetadata } from "@/lib/media/removeVideoMetadata";

import { createFakeFileSystem } from "../../fakes/fileSystem";
import { buildBox, LOCATION } from "../../fixtures/mediaFiles";

const TAGGED_BOX = buildBox("udta", LOCATION);
const ERASED_BOX = buildBox("free", Buffer.alloc(LOCATION.length));

function buildLargeHeader(type, payloadBytes) {
  const header = buildBox(type, Buffer.alloc(8));
  header.writeUInt32BE(1);
  header.writeBigUInt64BE(BigInt(payloadBytes + 16), 8);
  return header;
}

async function processFile(...parts) {
  const fileSystem = createFakeFileSystem();
  const uri = fileSystem.writeFile("file:///video.mp4", Buffer.concat(parts));
  await removeVideoMetadata(fileSystem, uri);
  return fileSystem.readFile(uri);
}

it.each(["udta", "meta", "uuid"])("replaces %s with a free box of the same size", async (type) => {
  const output = await processFile(buildBox("moov", buildBox(type, LOCATION)));

  expect(output).toEqual(buildBox("moov", ERASED_BOX));
});

it("erases the metadata of a track and keeps its other boxes", async () => {
  const buildMovie = (box) => buildBox("moov", buildBox("trak", buildBox("tkhd", "matrix"), box));

  expect(await processFile(buildMovie(TAGGED_BOX))).toEqual(buildMovie(ERASED_BOX));
});

it("erases a top-level box", async () => {
  expect(await processFile(TAGGED_BOX)).toEqual(ERASED_BOX);
});

it("keeps media data that resembles a metadata box", async () => {
  const mediaData = buildBox("mdat", TAGGED_BOX);

  expect(await processFile(mediaData)).toEqual(mediaData);
});

it("erases a box that is larger than one write", async () => {
  const output = await processFile(buildBox("udta", "x".repeat(200_000), LOCATION));

  expect(output.subarray(8).every((byte) => byte === 0)).toBe(true);
});

it("keeps the 64-bit size of an erased box", async () => {
  const output = await processFile(buildLargeHeader("udta", 3), Buffer.from("gps"));

  expect(output).toEqual(Buffer.concat([buildLargeHeader("free", 3), Buffer.alloc(3)]));
});

it("descends into a box that extends to the end of the file", async () => {
  const header = Buffer.from("\0\0\0\0moov");

  expect(await processFile(header, TAGGED_BOX)).toEqual(Buffer.concat([header, ERASED_BOX]));
});

it("seeks past media data of more than 4 GiB", async () => {
  const header = buildLargeHeader("mdat", 5e9);
  const movie = buildBox("moov", TAGGED_BOX);
  const movieOffset = header.length + 5e9;
  const sparseFile = {
    sizeBytes: movieOffset + movie.length,
    readBytes: async (offset, length) =>
      offset === 0 ? header : movie.subarray(offset - movieOffset).subarray(0, length),
    writeBytes: async (offset, bytes) => movie.set(bytes, offset - movieOffset),
    closeFile: async () => undefined,
  };

  await removeVideoMetadata({ openFile: async () => sparseFile }, "file:///video.mp4");

  expect(movie).toEqual(buildBox("moov", ERASED_BOX));
});

it("erases what remains of a truncated box", async () => {
  const output = await processFile(buildBox("moov", TAGGED_BOX).subarray(0, -2));

  expect(output).toEqual(buildBox("moov", ERASED_BOX).subarray(0, -2));
});

it.each([
  ["a known size", "40ff"],
  ["an unknown size", "01ffffffffffffff"],
])("erases the tags of a WebM segment of %s", async (_, segmentSize) => {
  const ebmlHeader = "1a45dfa380";
  const cluster = "1f43b67582abcd";
  const prefix = `${ebmlHeader}18538067${segmentSize}${cluster}1254c36792`;

  const output = await processFile(Buffer.from(prefix, "hex"), Buffer.from(LOCATION));

  expect(output.toString("hex")).toBe(`${prefix}ec0100000000000009${"00".repeat(9)}`);
});

it.each([
  ["a truncated WebM header", "1a45dfa39f4286810142f7810142f2810442f381"],
  ["a size below the header length", "0000000475647461ffffffff"],
  ["a truncated 64-bit header", "0000000175647461ffff"],
])("leaves a file with %s unchanged", async (_, hex) => {
  expect((await processFile(Buffer.from(hex, "hex"))).toString("hex")).toBe(hex);
});
