import type { Adapters } from "@/types/adapters";

/** iOS loads an attachment into memory on the main thread, and most mail servers refuse more. */
export const MAX_ATTACHMENT_BYTES = 20_000_000;

interface EmailContent {
  subject: string;
  body: string;
  /** The attachment, and what the share sheet receives when the composer cannot be used. */
  fileUri: string;
  mimeType: string;
  /** False when `body` already holds the file's text. Defaults to true. */
  shouldAttachFile?: boolean;
}

/**
 * Opens the mail composer, or the share sheet when there is no mail account or the attachment
 * exceeds `MAX_ATTACHMENT_BYTES`. Resolution does not prove that anything was sent.
 */
export async function shareByEmail(
  { fileSystem, mail, sharing }: Pick<Adapters, "fileSystem" | "mail" | "sharing">,
  { subject, body, fileUri, mimeType, shouldAttachFile = true }: EmailContent,
): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(fileUri);
  if (sizeBytes === null) {
    throw new Error(`No file exists at fileUri ${fileUri}`);
  }
  if (sizeBytes <= MAX_ATTACHMENT_BYTES && (await mail.isAvailable())) {
    await mail.composeMail({ subject, body, attachmentUris: shouldAttachFile ? [fileUri] : [] });
  } else {
    await sharing.shareFile(fileUri, mimeType);
  }
}
