import { useShallow } from "zustand/react/shallow";
import { useAcceptedConnections } from "../../hooks/useMembers.js";
import { useNowMs } from "../../hooks/useRuntime.js";
import { useSessionStore } from "../../hooks/useSession.js";
import { isMemberSosActive } from "../../utils/members.js";
import { groupOverlappingPins } from "../../utils/pinGroups.js";
import GroupMarker from "./GroupMarker.js";
import MemberMarker from "./MemberMarker.js";

/** Draws one pin per member, and one shared pin for members whose pins would cover each other. */
export default function MemberMarkers({
  selectedId,
  metersPerPoint,
  onSelectMember,
  onSelectGroup,
}) {
  const nowMs = useNowMs();
  const connections = useAcceptedConnections();
  const groupableIds = connections
    .filter((connection) => !isMemberSosActive(connection, nowMs))
    .map((connection) => connection.memberId);

  // As strings, the groups compare equal until a fix changes who shares a pin.
  const groupKeys = useSessionStore(
    useShallow(({ fixes }) =>
      groupOverlappingPins(groupableIds, fixes, metersPerPoint)
        .filter((memberIds) => memberIds.length > 1)
        .map((memberIds) => memberIds.join(",")),
    ),
  );
  const groups = groupKeys.map((groupKey) => groupKey.split(","));
  const groupedIds = new Set(groups.flat());

  // Member detail shows only its own pin, which others at the same address would cover.
  const isDrawnAlone = ({ memberId }) =>
    selectedId ? memberId === selectedId : !groupedIds.has(memberId);

  return (
    <>
      {connections.filter(isDrawnAlone).map((connection) => (
        <MemberMarker key={connection.id} connection={connection} onSelect={onSelectMember} />
      ))}
      {!selectedId &&
        groups.map((memberIds) => (
          <GroupMarker
            key={memberIds[0]}
            connections={connections.filter(({ memberId }) => memberIds.includes(memberId))}
            onPress={() => onSelectGroup(memberIds)}
          />
        ))}
    </>
  );
}
