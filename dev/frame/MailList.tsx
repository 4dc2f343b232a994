import type { ReactElement } from "react";
import { useStore } from "zustand";

import { deviceStore } from "../simulator/deviceState";
import { getFileName } from "../storage/blobStore";

export function MailList(): ReactElement {
  const { composedMail } = useStore(deviceStore);
  if (composedMail.length === 0) {
    return <p>None. E-mail a note or a photo.</p>;
  }
  return (
    <ul tabIndex={0}>
      {composedMail.map(({ subject, body, attachmentUris }, index) => (
        <li key={index} className="panel-row">
          <strong>{subject}</strong>
          <span>{body}</span>
          {attachmentUris.map((uri) => (
            <span key={uri}>Attached: {getFileName(uri)}</span>
          ))}
        </li>
      ))}
    </ul>
  );
}
