import { memo } from "react";
import { useTranslation } from "react-i18next";
import MemberAvatar from "../../components/MemberAvatar.js";
import Pin, { PIN_SIZE } from "../../components/Pin.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMember } from "../../hooks/useMembers.js";
import { useRuntime } from "../../hooks/useRuntime.js";
import { useTheme } from "../../hooks/useTheme.js";
import { hasBatteryLevel } from "../../utils/battery.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { getShortMemberName } from "../../utils/members.js";

function MemberMarker({ connection, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapMarker } = useRuntime().device;
  const { formatAge, formatBattery, formatList } = useFormatters();
  const { name, status, fix, nowMs } = useMember(connection);
  if (!fix) return null;

  const isSos = status === "sos";
  const age = formatAge(fix.recordedAtMs, nowMs);
  const detail =
    { sos: joinDetails(t("sos.title"), age), stale: t("member.status.stale") }[status] ?? age;
  const fillColor = { sos: colors.sosShadeFill, stale: colors.staleFill }[status];
  const label = formatList(
    [name, detail, hasBatteryLevel(fix) && formatBattery(fix)].filter(Boolean),
  );

  return (
    <MapMarker
      {...PIN_SIZE}
      coordinate={fix}
      anchorY={1}
      zIndex={isSos ? 2 : 1}
      accessibilityLabel={label}
      testID={`pin-${connection.memberId}`}
      redrawKey={`${label} ${connection.memberDisplayName}`}
      onPress={() => onSelect(connection.memberId)}
    >
      <Pin name={getShortMemberName(connection)} detail={detail} fix={fix} isSos={isSos}>
        <MemberAvatar connection={connection} size={isSos ? 52 : 46} fillColor={fillColor} />
      </Pin>
    </MapMarker>
  );
}

export default memo(MemberMarker);
