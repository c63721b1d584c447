import { useCallback } from "react";
import { useLoader } from "../../hooks/useLoader.js";
import { useNowMs, useRuntime } from "../../hooks/useRuntime.js";
import { useRecords } from "../../hooks/useSession.js";
import { getInviteCode } from "../../services/inviteService.js";
import { assertOnline } from "../../state/appStore.js";

/**
 * Returns the personal code as `{ invite, error, reloadData }`. The synchronized copy shows at
 * once, offline too; the server is asked only when that copy is missing or expired.
 */
export function usePersonalInvite() {
  const { appStore, firebase } = useRuntime();
  const nowMs = useNowMs();
  const openInvite = useRecords("invites").find(
    ({ channel, expiresAtMs }) => channel === "code" && expiresAtMs > nowMs,
  );

  const { data, error, reloadData } = useLoader(
    useCallback(async () => {
      if (openInvite) return openInvite;
      assertOnline(appStore);
      return getInviteCode(firebase);
    }, [appStore, firebase, openInvite]),
  );
  return { invite: openInvite ?? data, error, reloadData };
}
