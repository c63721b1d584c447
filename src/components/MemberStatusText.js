import { useTranslation } from "react-i18next";
import AppText from "./AppText.js";

const LIVE_COLOR_NAMES = { sharing: "success", sos: "danger" };

/** Names a result of `getMemberStatus`, with a colored dot while the location is live. */
export default function MemberStatusText({ status, ...textProps }) {
  const { t } = useTranslation();
  const liveColorName = LIVE_COLOR_NAMES[status];
  const text = t(`member.status.${status}`);
  return (
    <AppText
      {...textProps}
      aria-label={text}
      variant={liveColorName ? "secondaryStrong" : "secondary"}
      color={liveColorName ?? "secondaryText"}
    >
      {liveColorName ? `●\u00A0${text}` : text}
    </AppText>
  );
}
