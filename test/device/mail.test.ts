import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";

import { mailAdapter } from "@/device/mail";

jest.mock("expo-mail-composer");

const message = { subject: "Note", body: "<b>text</b>", attachmentUris: ["file:///a.jpg"] };

it.each([true, false])("reports availability %p", async (isAvailable) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(isAvailable);

  expect(await mailAdapter.isAvailable()).toBe(isAvailable);
});

it("composes plain text with attachments and no recipient", async () => {
  await mailAdapter.composeMail(message);

  expect(composeAsync).toHaveBeenLastCalledWith({
    subject: "Note",
    body: "<b>text</b>",
    isHtml: false,
    attachments: ["file:///a.jpg"],
  });
});

it("resolves when the composer is cancelled", async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.CANCELLED });

  await expect(mailAdapter.composeMail(message)).resolves.toBeUndefined();
});
