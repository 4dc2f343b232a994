import type { PaperSize } from "../settings";

export interface SharingAdapter {
  /** Also resolves when the user cancels the share sheet. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface MailMessage {
  subject: string;
  body: string;
  attachmentUris: string[];
}

export interface MailAdapter {
  isAvailable(): Promise<boolean>;
  /** Resolution does not prove that the message was sent. */
  composeMail(message: MailMessage): Promise<void>;
}

export interface PrintAdapter {
  /** Renders `html` into a cache file. */
  printToFile(
    html: string,
    paperSize: PaperSize,
  ): Promise<{ uri: string; mimeType: string; fileExtension: string }>;
}
