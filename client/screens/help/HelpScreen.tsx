import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SearchField } from "@/components/SearchField";
import { parseHelpQuery } from "@/lib/help/searchHelp";

import { HelpIndex } from "./HelpIndex";
import { HelpResults } from "./HelpResults";

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const searchTerms = parseHelpQuery(useDeferredValue(searchText));
  return (
    <Screen title={t("help.title")}>
      <ScrollContent onScrollBeginDrag={Keyboard.dismiss}>
        <SearchField label={t("help.search")} value={searchText} onChangeText={setSearchText} />
        {searchTerms.length === 0 ? (
          <HelpIndex />
        ) : (
          <HelpResults searchTerms={searchTerms} onClearSearch={() => setSearchText("")} />
        )}
      </ScrollContent>
    </Screen>
  );
}
