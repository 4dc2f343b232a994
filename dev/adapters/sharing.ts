import type { MailAdapter, PrintAdapter, SharingAdapter } from "@/types/adapters/sharing";

import { getDeviceState, updateDeviceState } from "../simulator/deviceState";
import { writeCacheFile } from "../storage/blobStore";
import { downloadFile } from "../storage/fileTransfer";

export const sharing: SharingAdapter = { shareFile: downloadFile };

export const mail: MailAdapter = {
  isAvailable: async () => getDeviceState().hasMailAccount,
  composeMail: async (message) =>
    updateDeviceState({ composedMail: [...getDeviceState().composedMail, message] }),
};

/** A page cannot write a PDF, so the file is the HTML that a phone would render. */
export const print: PrintAdapter = {
  printToFile: async (html) => ({
    uri: await writeCacheFile("print.html", new Blob([html], { type: "text/html" })),
    mimeType: "text/html",
    fileExtension: "html",
  }),
};
