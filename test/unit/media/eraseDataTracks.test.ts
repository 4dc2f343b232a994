import { prepareSharedFile } from "@/lib/media/prepareSharedFile";
import { removeVideoMetadata } from "@/lib/media/removeVideoMetadata";

import { createFakeFileSystem } from "../../fakes/fileSystem";
import { buildMedia } from "../../fixtures";
import { buildBox, encodeUint32s } from "../../fixtures/mediaFiles";

/** Zero bytes are returned as dots. */
async function processFile(...parts) {
  const fileSystem = createFakeFileSystem();
  const uri = fileSystem.writeFile("file:///video.mp4", Buffer.concat(parts));
  await removeVideoMetadata(fileSystem, uri);
  return fileSystem.readFile(uri).toString("latin1").replaceAll("\0", ".");
}

const buildTable = (type, ...values) => buildBox(type, encodeUint32s(...values));

function buildTrack(handlerType, ...tables) {
  const handler = buildBox("hdlr", Buffer.alloc(8), handlerType);
  return buildBox(
    "trak",
    buildTable("tkhd", 0, 0, 0, handlerType === "vide" ? 1 : 2),
    buildBox("mdia", handler, buildBox("minf", buildBox("stbl", ...tables))),
  );
}

describe("an MP4 file", () => {
  const mediaData = buildBox("mdat", "vvGPSGPSvvGPSvv");
  const chunkOffsets = buildTable("stco", 0, 2, 10, 18);
  const samplesPerChunk = buildTable("stsc", 0, 2, ...[1, 2, 1], ...[2, 1, 1]);
  const sampleSizes = buildTable("stsz", 0, 0, 3, ...[2, 4, 3]);

  const buildFile = (handlerType, offsets = chunkOffsets, sizes = sampleSizes) =>
    Buffer.concat([
      mediaData,
      buildBox("moov", buildTrack(handlerType, offsets, samplesPerChunk, sizes)),
    ]);

  it.each(["meta", "camm", "text", "sbtl"])("loses the samples of a %s track", async (type) => {
    expect(await processFile(buildFile(type))).toContain("vv......vv...vv");
  });

  it("loses the box of a data track", async () => {
    expect(await processFile(buildFile("meta"))).not.toContain("trak");
  });

  it.each(["vide", "soun"])("keeps a %s track", async (type) => {
    expect(await processFile(buildFile(type))).toMatch(/vvGPSGPSvvGPSvv.*trak/s);
  });

  it("loses samples of a constant size", async () => {
    const file = buildFile("meta", chunkOffsets, buildTable("stsz", 0, 3, 3));

    expect(await processFile(file)).toContain("vv......vv...vv");
  });

  it("loses samples at 64-bit offsets", async () => {
    const file = buildFile("meta", buildTable("co64", 0, 2, ...[0, 10], ...[0, 18]));

    expect(await processFile(file)).toContain("vv......vv...vv");
  });

  it("loses the samples that remain after truncation", async () => {
    const file = buildFile("meta", buildTable("stco", 0, 2, 10, 50_000));

    expect(await processFile(file)).toContain("vv......vv");
  });

  it.each([
    ["more entries than it holds", buildTable("stco", 0, 0xffffffff, 10), sampleSizes],
    [
      "samples larger than the file",
      buildTable("stco", 0, 2, 10, 10),
      buildTable("stsz", 0, 1e9, 3),
    ],
  ])("is refused when a data track's table declares %s", async (_, offsets, sizes) => {
    await expect(processFile(buildFile("meta", offsets, sizes))).rejects.toThrow(RangeError);
  });

  it("keeps the bytes after a last chunk that has fewer samples than declared", async () => {
    const twoSamplesPerChunk = buildTable("stsc", 0, 1, ...[1, 2, 1]);
    const track = buildTrack("meta", chunkOffsets, twoSamplesPerChunk, buildTable("stsz", 0, 3, 3));

    expect(await processFile(mediaData, buildBox("moov", track))).toContain("vv......vv...vv");
  });

  describe.each([
    ["video samples", 8],
    ["the movie box", 30],
  ])("whose data track points into %s", (_, offset) => {
    const buildTables = (chunkOffset) => [
      buildTable("stco", 0, 1, chunkOffset),
      buildTable("stsc", 0, 1, ...[1, 1, 1]),
      buildTable("stsz", 0, 2, 1),
    ];
    const tracks = [
      buildTrack("vide", ...buildTables(8)),
      buildTrack("meta", ...buildTables(offset)),
    ];
    const file = Buffer.concat([mediaData, buildBox("moov", ...tracks)]);

    it("is refused without being modified", async () => {
      const fileSystem = createFakeFileSystem();
      const uri = fileSystem.writeFile("file:///video.mp4", Buffer.from(file));

      await expect(removeVideoMetadata(fileSystem, uri)).rejects.toThrow(RangeError);

      expect(fileSystem.readFile(uri)).toEqual(file);
    });
  });

  it("loses a stored data track before it is shared", async () => {
    const fileSystem = createFakeFileSystem();
    const media = buildMedia({ type: "video" });
    fileSystem.writeFile(fileSystem.resolveDocumentUri(media.fileUri), buildFile("meta"));

    const sharedUri = await prepareSharedFile(fileSystem, media);

    expect(fileSystem.readFile(sharedUri).includes("GPS")).toBe(false);
  });
});

describe("a fragmented MP4 file", () => {
  const movie = buildBox(
    "moov",
    buildTrack("vide"),
    buildTrack("meta"),
    buildBox("mvex", buildTable("trex", 0, 2, 1, 0, 3, 0)),
  );

  /** Two bytes of video precede the data track's run, which has no offset of its own. */
  function processFragment(...dataBoxes) {
    const buildFragment = (dataOffset) =>
      buildBox(
        "moof",
        buildBox("traf", buildTable("tfhd", 0, 1), buildTable("trun", 0x201, 1, dataOffset, 2)),
        buildBox("traf", ...dataBoxes),
      );
    const fragment = buildFragment(buildFragment(0).length + 8);
    return processFile(movie, fragment, buildBox("mdat", "vvGPSGPSvv"));
  }

  it.each([
    ["run", buildTable("tfhd", 0, 2), buildTable("trun", 0x300, 2, ...[90, 2], ...[90, 4])],
    ["fragment header", buildTable("tfhd", 0x18, 2, 90, 6), buildTable("trun", 0, 1)],
    ["movie", buildTable("tfhd", 0, 2), buildTable("trun", 0, 2)],
  ])("loses samples whose size is in the %s", async (_, header, run) => {
    expect(await processFragment(header, run)).toContain("mdatvv......vv");
  });
});

describe("a dashcam file", () => {
  const buildIndex = (offset, sizeBytes) =>
    buildBox("moov", buildTable("gps ", 0x101, 1, offset, sizeBytes));

  it("loses the blocks in its GPS index", async () => {
    const mediaData = buildBox("mdat", "vv", buildBox("free", "GPS 5130N"), "vv");

    expect(await processFile(mediaData, buildIndex(10, 17))).toContain("free.........vv");
  });

  it("keeps the video data that an outdated index points to", async () => {
    const mediaData = buildBox("mdat", "v".repeat(20));

    expect(await processFile(mediaData, buildIndex(10, 17))).toContain("v".repeat(20));
  });
});

describe("a Matroska file", () => {
  function buildElement(id, ...contents) {
    const payload = Buffer.concat(contents.map((content) => Buffer.from(content)));
    return Buffer.concat([Buffer.from(id, "hex"), Buffer.of(0x80 | payload.length), payload]);
  }
  const buildTrackEntry = (number, type) =>
    buildElement("ae", buildElement("d7", [number]), buildElement("83", [type]));
  const buildBlock = (id, trackNumber, data) =>
    buildElement(id, [0x80 | trackNumber, 0, 0, 0], data);
  const file = Buffer.concat([
    buildElement("1a45dfa3"),
    buildElement(
      "18538067",
      buildElement("1654ae6b", buildTrackEntry(1, 1), buildTrackEntry(2, 17)),
      buildElement(
        "1f43b675",
        buildBlock("a3", 1, "frame"),
        buildBlock("a3", 2, "GPS"),
        buildElement("a0", buildBlock("a1", 2, "GPS")),
        buildElement("a0", buildBlock("a1", 1, "frame")),
      ),
    ),
  ]);

  it("loses the blocks of a subtitle track", async () => {
    expect(await processFile(file)).not.toContain("GPS");
  });

  it("keeps the blocks of the video track", async () => {
    expect((await processFile(file)).match(/frame/g)).toHaveLength(2);
  });
});
