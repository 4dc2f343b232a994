import { composeAsync, isAvailableAsync } from "expo-mail-composer";

import type { MailAdapter } from "@/types/adapters/sharing";

export const mailAdapter: MailAdapter = {
  isAvailable: () => isAvailableAsync(),

  async composeMail({ subject, body, attachmentUris }) {
    await composeAsync({ subject, body, isHtml: false, attachments: attachmentUris });
  },
};
