import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import AvatarStack from "../../components/AvatarStack.js";
import Pin, { PIN_SIZE } from "../../components/Pin.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNowMs, useRuntime } from "../../hooks/useRuntime.js";
import { useSessionStore } from "../../hooks/useSession.js";
import { useTheme } from "../../hooks/useTheme.js";
import { getMemberName, getShortMemberName, isFixStale } from "../../utils/members.js";
import { getMeanCoordinate } from "../../utils/pinGroups.js";

/** The shared pin of `connections`, at the mean of their fixes. */
export default function GroupMarker({ connections, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapMarker } = useRuntime().device;
  const { formatList } = useFormatters();
  const nowMs = useNowMs();
  const fixes = useSessionStore(
    useShallow((state) => connections.map(({ memberId }) => state.fixes[memberId])),
  );
  // The parent regroups in the same update that removes a fix.
  if (fixes.includes(undefined)) return null;

  const staleConnections = connections.filter((connection, index) =>
    isFixStale(fixes[index], nowMs),
  );
  const staleCount = staleConnections.length;
  const detail = staleCount > 0 && t("map.staleMembers", { staleCount });
  const label = formatList([...connections.map(getMemberName), detail].filter(Boolean));
  const name =
    connections.length === 2
      ? formatList(connections.map(getShortMemberName))
      : t("map.peopleCount", { count: connections.length });

  return (
    <MapMarker
      {...PIN_SIZE}
      coordinate={getMeanCoordinate(fixes)}
      anchorY={1}
      zIndex={1}
      accessibilityLabel={label}
      testID="group-pin"
      redrawKey={`${name} ${label}`}
      onPress={onPress}
    >
      <Pin name={name} detail={detail}>
        <AvatarStack
          connections={connections}
          size={connections.length === 2 ? 42 : 34}
          borderColor={colors.onFill}
          getFillColor={(connection) =>
            staleConnections.includes(connection) ? colors.staleFill : undefined
          }
        />
      </Pin>
    </MapMarker>
  );
}
