import { StackActions, useNavigation, useRoute } from "@react-navigation/native";

/**
 * Returns a function that removes the calling screen's route, if it is still in the stack. `goBack`
 * removes the top route, which can be another one by the time a write completes.
 */
export function useRemoveRoute(): () => void {
  const navigation = useNavigation();
  const { key: source } = useRoute();

  return () => {
    const state = navigation.getState();
    if (state?.routes.some(({ key }) => key === source)) {
      navigation.dispatch({ ...StackActions.pop(), source, target: state.key });
    }
  };
}
