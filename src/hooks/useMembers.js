import { useMemo } from "react";
import {
  findContainingPlace,
  getMemberName,
  getMemberStatus,
  isMemberSosActive,
} from "../utils/members.js";
import { useNowMs, useTrackerStore } from "./useRuntime.js";
import { useRecords, useSessionStore } from "./useSession.js";

const nameCollator = new Intl.Collator();

/** Returns the accepted connections, sorted by name. */
export function useAcceptedConnections() {
  const connections = useRecords("connections");
  return useMemo(
    () =>
      connections
        .filter((connection) => connection.status === "accepted")
        .sort((first, second) => nameCollator.compare(getMemberName(first), getMemberName(second))),
    [connections],
  );
}

export function useConnection(memberId) {
  return useAcceptedConnections().find((connection) => connection.memberId === memberId);
}

/** Returns the connections whose SOS the user is receiving now. */
export function useSosSenders() {
  const nowMs = useNowMs();
  return useAcceptedConnections().filter((connection) => isMemberSosActive(connection, nowMs));
}

/** Returns the connections that a new SOS from the user would reach. */
export function useSosRecipients() {
  const excludedIds = useTrackerStore((state) => state.share?.sosExcludedUserIds);
  return useAcceptedConnections().filter(({ memberId }) => !excludedIds?.includes(memberId));
}

/** Returns the live state of one member. Fixes of other members cause no render. */
export function useMember(connection) {
  const nowMs = useNowMs();
  const places = useRecords("places");
  const storedFix = useSessionStore((state) => state.fixes[connection.memberId]);
  const status = getMemberStatus(connection, storedFix, nowMs);
  const fix = status === "paused" ? undefined : storedFix;
  const place = fix && findContainingPlace(places, fix);
  return { name: getMemberName(connection), status, fix, place, nowMs };
}
