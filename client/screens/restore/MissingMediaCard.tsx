import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { Notice } from "@/components/Notice";
import { useFormatter } from "@/contexts/LocaleContext";
import { describeMedia } from "@/lib/media/describeMedia";
import type { Media } from "@/types/entities";

export function MissingMediaCard({ missingMedia }: { missingMedia: Media[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card
      icon="alert-circle"
      title={t("restore.missingMedia.title")}
      description={t("restore.missingMedia.message", { count: missingMedia.length })}
    >
      <ExpandableList
        items={missingMedia}
        pageSize={10}
        renderItem={(media) => (
          <Notice
            key={media.id}
            icon={media.type === "photo" ? "image" : "video"}
            message={describeMedia(t, formatter, media)}
          />
        )}
      />
    </Card>
  );
}
