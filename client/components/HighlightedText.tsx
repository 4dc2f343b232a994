import type { ReactElement } from "react";

import { useTheme } from "@/contexts/ThemeContext";
import { splitByMatches } from "@/lib/search/splitByMatches";

import { AppText, type AppTextProps } from "./AppText";

interface HighlightedTextProps extends Omit<AppTextProps, "children"> {
  text: string;
  /** Results of `toSearchTerm`. */
  searchTerms: readonly string[];
}

export function HighlightedText({
  text,
  searchTerms,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText {...textProps}>
      {splitByMatches(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <AppText
            key={index}
            testID="search-match"
            variant={textProps.variant}
            weight="bold"
            color="primary"
            style={{ backgroundColor: colors.primaryContainer }}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
