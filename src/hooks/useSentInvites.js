import { useNowMs } from "./useRuntime.js";
import { useRecords } from "./useSession.js";

/** Returns the open single-use invites, newest first. The personal code is not among them. */
export function useSentInvites() {
  const nowMs = useNowMs();
  return useRecords("invites")
    .filter((invite) => invite.channel !== "code" && invite.expiresAtMs > nowMs)
    .sort((first, second) => second.expiresAtMs - first.expiresAtMs);
}
