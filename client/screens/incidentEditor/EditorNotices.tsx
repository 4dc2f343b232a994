import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DraftNotice } from "@/components/DraftNotice";
import { Notice } from "@/components/Notice";
import type { EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import type { Draft } from "@/types/entities";

export function EditorNotices({ snapshot }: { snapshot: EditorSnapshot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [drafts, setDrafts] = useState(snapshot.resumableDrafts);
  const senderName = snapshot.savedIncident?.receivedFrom ?? null;

  function resumeDraft({ id, individualId, recordId }: Draft): void {
    navigation.dispatch(
      StackActions.replace("IncidentEditor", {
        individualId,
        draftId: id,
        incidentId: recordId ?? undefined,
      }),
    );
  }

  return (
    <>
      {drafts.map((draft) => (
        <DraftNotice
          key={draft.id}
          draft={draft}
          onResume={resumeDraft}
          onDiscarded={() => setDrafts(drafts.filter(({ id }) => id !== draft.id))}
        />
      ))}
      {senderName !== null && (
        <Notice icon="inbox" message={t("incidentEditor.receivedFrom", { name: senderName })} />
      )}
      {snapshot.isFromTemplate && (
        <Notice icon="copy" message={t("incidentEditor.templateNotice")} />
      )}
    </>
  );
}
