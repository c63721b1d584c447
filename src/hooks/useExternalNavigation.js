import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { setPendingInviteCode } from "../state/inviteLinks.js";
import { useAppStore, useRuntime } from "./useRuntime.js";
import { useTabNavigation } from "./useTabNavigation.js";

/** Opens the screen that an invite link or a tapped notification refers to. */
export function useExternalNavigation() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const pendingInviteCode = useAppStore((state) => state.pendingInviteCode);

  useEffect(() => {
    if (!pendingInviteCode) return;
    navigation.navigate("AcceptInvite", { code: pendingInviteCode });
    setPendingInviteCode(runtime, null);
  }, [runtime, navigation, pendingInviteCode]);

  useEffect(
    () =>
      runtime.device.pushGateway.subscribeToTaps(({ type, memberId }) => {
        if (type === "accepted") openTab("Circle");
        else openTab("Map", { memberId });
      }),
    [runtime, openTab],
  );
}
