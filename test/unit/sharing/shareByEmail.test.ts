import { MAX_ATTACHMENT_BYTES, shareByEmail } from "@/lib/sharing/shareByEmail";

import { createFakeAdapters } from "../../fakes/adapters";

const CONTENT = { subject: "Video", body: "", fileUri: "file:///a.mp4", mimeType: "video/mp4" };

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.fileSystem.writeFile(CONTENT.fileUri, "video");
});

it("attaches the file to a message", async () => {
  await shareByEmail(adapters, CONTENT);

  expect(adapters.mail.composeMail).toHaveBeenCalledWith({
    subject: "Video",
    body: "",
    attachmentUris: [CONTENT.fileUri],
  });
});

it("opens the share sheet when there is no mail account", async () => {
  adapters.mail.isAvailable.mockResolvedValue(false);

  await shareByEmail(adapters, CONTENT);

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(CONTENT.fileUri, "video/mp4");
});

it("opens the share sheet for a file above the attachment limit", async () => {
  adapters.fileSystem.writeFile(CONTENT.fileUri, new Uint8Array(MAX_ATTACHMENT_BYTES + 1));

  await shareByEmail(adapters, CONTENT);

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(CONTENT.fileUri, "video/mp4");
});

it("rejects when the file is missing", async () => {
  await adapters.fileSystem.deleteFile(CONTENT.fileUri);

  await expect(shareByEmail(adapters, CONTENT)).rejects.toThrow(CONTENT.fileUri);
});
