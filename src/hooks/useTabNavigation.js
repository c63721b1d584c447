import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Returns `openTab(tabName, params)`, which also closes every screen above the tabs. */
export function useTabNavigation() {
  const navigation = useNavigation();
  return useCallback(
    (tabName, params = {}) =>
      navigation.dispatch(StackActions.popTo("Tabs", { screen: tabName, params })),
    [navigation],
  );
}
