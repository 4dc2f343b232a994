import { useNavigation } from "@react-navigation/native";

import type { IncidentFilter } from "@/types/incidentQuery";

/** Returns a function that lists the incidents of `baseFilter`, narrowed by `conditions`. */
export function useOpenIncidentList(
  baseFilter: IncidentFilter,
): (title: string, conditions: IncidentFilter) => void {
  const navigation = useNavigation();
  return (title, conditions) => {
    const requiredCategoryIds = {
      ...baseFilter.requiredCategoryIds,
      ...conditions.requiredCategoryIds,
    };
    const filter = { ...baseFilter, ...conditions, requiredCategoryIds };
    navigation.navigate("IncidentList", { title, filter });
  };
}
