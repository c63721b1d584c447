import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton.js";
import { EllipsisIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import MemberStatusText from "../../components/MemberStatusText.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useMember } from "../../hooks/useMembers.js";
import { useTrackerStore } from "../../hooks/useRuntime.js";
import { useTabNavigation } from "../../hooks/useTabNavigation.js";
import { DETAIL_SEPARATOR, joinDetails } from "../../utils/joinDetails.js";

function ConnectionRow({ connection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const { formatAge } = useFormatters();
  const { memberId } = connection;
  const { name, status, fix, place, nowMs } = useMember(connection);
  const isExcluded = useTrackerStore(
    ({ share, pendingWithdrawals }) =>
      share !== null && ![...share.viewerIds, ...pendingWithdrawals.viewerIds].includes(memberId),
  );
  const details = joinDetails(
    place && status !== "stale" && t("member.atPlace", { place: place.name }),
    fix && formatAge(fix.recordedAtMs, nowMs),
    isExcluded && t("circle.cannotSeeYou"),
  );

  return (
    <ListRow
      leading={<MemberAvatar connection={connection} />}
      title={name}
      subtitle={
        <>
          <MemberStatusText status={status} />
          {details && DETAIL_SEPARATOR + details}
        </>
      }
      onPress={() => openTab("Map", { memberId })}
      control={
        <IconButton
          icon={EllipsisIcon}
          label={t("circle.optionsLabel", { name })}
          onPress={() => navigation.navigate("MemberActions", { connection })}
        />
      }
    />
  );
}

export default memo(ConnectionRow);
