import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { refreshQueries } from "@/hooks/createQueryClient";

import { Button } from "./Button";
import { LoadingView } from "./LoadingView";
import { MessageView } from "./MessageView";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** True inside a scroll view. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, and `children` once it has data. */
export function QueryView<Data>({ query, isInline, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // The screen's other queries, such as its labels and counts, may have failed with `query`.
  async function retryQueries(): Promise<void> {
    await query.refetch();
    await refreshQueries(queryClient);
  }

  if (query.isError) {
    return (
      <MessageView
        icon="alert-triangle"
        title={t("errors.readFailedTitle")}
        message={t("errors.readFailedMessage")}
        isInline={isInline}
      >
        <Button icon="refresh-cw" label={t("common.retry")} onPress={retryQueries} />
      </MessageView>
    );
  }
  return query.data === undefined ? <LoadingView /> : children(query.data);
}
