import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirmation } from "./useConfirmation.js";

/** Asks before the screen closes with unsaved input. Call the returned function after saving. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmAction("dialogs.discard", { isDestructive: true }))) {
      navigation.dispatch(data.action);
    }
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
