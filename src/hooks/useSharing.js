import { useNavigation } from "@react-navigation/native";
import { getDisplayedSharingStatus } from "../utils/sharingNotices.js";
import { useLocationPermission } from "./useLocationPermission.js";
import { useAcceptedConnections } from "./useMembers.js";
import { useRequest } from "./useRequest.js";
import { useRuntime, useTrackerStore } from "./useRuntime.js";
import { useSession, useSessionStore } from "./useSession.js";

/** Returns `activateSharing(share)`, which resolves to false if location permission is refused. */
export function useSharingActivation() {
  const { tracker } = useRuntime();
  const { store } = useSession();
  const { ensureLocationPermission } = useLocationPermission();

  return async function activateSharing({ viewerIds, expiresAtMs = null }) {
    store.setState({ dismissedNoticeIds: [] });
    if (!(await ensureLocationPermission())) return false;
    await tracker.activateSharing({ viewerIds, expiresAtMs });
    return true;
  };
}

/** Returns the state and the handler of the sharing switch. */
export function useSharing() {
  const navigation = useNavigation();
  const { tracker } = useRuntime();
  const activateSharing = useSharingActivation();
  const connections = useAcceptedConnections();
  const areConnectionsLoaded = useSessionStore((state) => state.connections !== null);
  const isSharingEnabled = useSessionStore((state) => state.profile.sharingEnabled);
  const status = useTrackerStore((state) => getDisplayedSharingStatus(state, isSharingEnabled));
  const viewerIds = useTrackerStore((state) => state.share?.viewerIds);
  const isPausePending = useTrackerStore((state) => state.pendingWithdrawals.isPausePending);

  const [startSharing, isStarting] = useRequest(async () => {
    if (areConnectionsLoaded && connections.length === 0) await activateSharing({ viewerIds: [] });
    else navigation.navigate("StartSharing");
  });

  return {
    status: isPausePending ? "pausing" : status,
    isSharing: status === "active" || status === "otherDevice",
    isDisabled: status === "loading" || isStarting,
    viewerIds: connections.map(({ memberId }) => memberId).filter((id) => viewerIds?.includes(id)),
    setIsSharing: (shouldShare) => (shouldShare ? startSharing() : tracker.pauseSharing()),
  };
}
