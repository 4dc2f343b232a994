import { useNavigation } from "@react-navigation/native";

type FetchCondition = (query: { state: { data: unknown } }) => boolean;

/**
 * Returns the `enabled` option of a live query. A screen without focus never refetches, but a
 * preloaded one needs its first result. Unlike `useIsFocused`, this causes no render on navigation.
 */
export function useFetchCondition(): FetchCondition {
  const navigation = useNavigation();
  return ({ state }) => state.data === undefined || navigation.isFocused();
}
