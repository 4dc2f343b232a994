import { useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { refreshQueries } from "@/hooks/createQueryClient";

import { Button } from "./Button";
import { LoadingView } from "./LoadingView";
import { MessageView } from "./MessageView";
import { Notice } from "./Notice";

/** True below a failed-refresh notice, whose Retry also refetches the nested queries. */
const HasRefreshNoticeContext = createContext(false);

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
  const hasOuterNotice = useContext(HasRefreshNoticeContext);

  // The screen's other queries, such as its labels and counts, may have failed with `query`.
  async function retryQueries(): Promise<void> {
    await query.refetch();
    await refreshQueries(queryClient);
  }

  if (query.data !== undefined) {
    // A failed refetch must not unmount `children`, which can hold typed input.
    return (
      <HasRefreshNoticeContext value={hasOuterNotice || query.isError}>
        {query.isError && !hasOuterNotice && (
          <View style={!isInline && styles.notice}>
            <Notice
              tone="error"
              title={t("errors.refreshFailedTitle")}
              message={t("errors.readFailedMessage")}
            >
              <Button isCompact variant="tonal" label={t("common.retry")} onPress={retryQueries} />
            </Notice>
          </View>
        )}
        {children(query.data)}
      </HasRefreshNoticeContext>
    );
  }
  return query.isError ? (
    <MessageView
      icon="alert-triangle"
      title={t("errors.readFailedTitle")}
      message={t("errors.readFailedMessage")}
      isInline={isInline}
    >
      <Button icon="refresh-cw" label={t("common.retry")} onPress={retryQueries} />
    </MessageView>
  ) : (
    <LoadingView isInline={isInline} />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
