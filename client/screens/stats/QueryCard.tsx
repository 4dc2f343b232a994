import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import type { IconName } from "@/types/icons";

interface QueryCardProps<Data> {
  icon: IconName;
  title: string;
  query: UseQueryResult<Data>;
  /** Returns the sentence that states what the chart shows. */
  describeData: (data: Data) => string;
  children: (data: Data) => ReactNode;
}

export function QueryCard<Data>({
  icon,
  title,
  query,
  describeData,
  children,
}: QueryCardProps<Data>): ReactElement {
  return (
    <Card
      icon={icon}
      title={title}
      description={query.data === undefined ? undefined : describeData(query.data)}
      style={query.isPending && styles.pending}
    >
      <QueryView query={query} isInline>
        {children}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  // About the height of a loaded card; a shorter one would make the cards after it mount too.
  pending: { height: 380, overflow: "hidden" },
});
