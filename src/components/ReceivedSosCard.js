import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAddress } from "../hooks/useAddress.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { useMember } from "../hooks/useMembers.js";
import { useRequest } from "../hooks/useRequest.js";
import { useRuntime } from "../hooks/useRuntime.js";
import { useTabNavigation } from "../hooks/useTabNavigation.js";
import { acknowledgeSos } from "../services/sosService.js";
import { joinDetails } from "../utils/joinDetails.js";
import { isFixStale } from "../utils/members.js";
import Button from "./Button.js";
import { CheckIcon } from "./icons.js";
import SosCard from "./SosCard.js";

export default function ReceivedSosCard({ connection, hasMapButton = true }) {
  const { t } = useTranslation();
  const { firebase } = useRuntime();
  const { formatAge, isolateText } = useFormatters();
  const openTab = useTabNavigation();
  const { memberId, isMemberSosAcknowledged } = connection;
  const { name, fix, nowMs } = useMember(connection);
  const address = useAddress(fix);
  const [sendAcknowledgement, isSending] = useRequest(() => acknowledgeSos(firebase, memberId));

  // The age is that of the fix, which can be much older than the SOS.
  function getLocationText() {
    if (!fix) return t("member.status.locating");
    const age = formatAge(fix.recordedAtMs, nowMs);
    return joinDetails(
      isolateText(address),
      isFixStale(fix, nowMs) ? t("member.lastSeen", { age }) : age,
    );
  }

  return (
    <SosCard title={t("alerts.event.sos", { name })} subtitle={getLocationText()}>
      {hasMapButton && (
        <Button
          label={t("sos.showOnMap")}
          variant="onSos"
          isCompact
          onPress={() => openTab("Map", { memberId })}
          style={styles.button}
        />
      )}
      <Button
        label={isMemberSosAcknowledged ? t("sos.acknowledged") : t("sos.acknowledge")}
        icon={isMemberSosAcknowledged ? CheckIcon : undefined}
        variant="onSosShaded"
        isCompact
        isBusy={isSending}
        isDisabled={isMemberSosAcknowledged}
        onPress={sendAcknowledgement}
        style={styles.button}
      />
    </SosCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
