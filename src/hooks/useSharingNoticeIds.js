import { useShallow } from "zustand/react/shallow";
import { getSharingNoticeIds } from "../utils/sharingNotices.js";
import { useIsOnline, useTrackerStore } from "./useRuntime.js";
import { useSessionStore } from "./useSession.js";

export function useSharingNoticeIds() {
  const isOnline = useIsOnline();
  const isSharingEnabled = useSessionStore((state) => state.profile.sharingEnabled);
  return useTrackerStore(
    useShallow((state) => getSharingNoticeIds(state, { isSharingEnabled, isOnline })),
  );
}
