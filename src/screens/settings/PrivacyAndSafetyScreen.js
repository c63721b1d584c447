import { useTranslation } from "react-i18next";
import ExplanationCard from "../../components/ExplanationCard.js";
import {
  BellIcon,
  EyeIcon,
  EyeOffIcon,
  HouseIcon,
  MapIcon,
  MapPinIcon,
  MessageSquareIcon,
  PauseIcon,
  SirenIcon,
  SmartphoneIcon,
  UserCheckIcon,
  UserMinusIcon,
} from "../../components/icons.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";

const STORED_ICONS = {
  location: MapPinIcon,
  alerts: BellIcon,
  account: UserCheckIcon,
  phoneNumbers: MessageSquareIcon,
  device: SmartphoneIcon,
  processors: MapIcon,
};

const NOTICEABLE_ICONS = {
  share: EyeIcon,
  pause: PauseIcon,
  switchOff: EyeOffIcon,
  remove: UserMinusIcon,
  placeAlert: HouseIcon,
  sos: SirenIcon,
};

export default function PrivacyAndSafetyScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <ExplanationCard
        label={t("privacy.noticeable.label")}
        keyPrefix="privacy.noticeable"
        iconsByKey={NOTICEABLE_ICONS}
      />
      <ExplanationCard
        label={t("privacy.stored.label")}
        keyPrefix="privacy.stored"
        iconsByKey={STORED_ICONS}
      />
      <Notice title={t("privacy.safety.title")} message={t("privacy.safety.message")} />
    </Page>
  );
}
