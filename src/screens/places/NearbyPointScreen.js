import { useTranslation } from "react-i18next";
import { MAX_PLACES } from "../../../functions/domain/limits.js";
import Button from "../../components/Button.js";
import { PlusIcon } from "../../components/icons.js";
import ListRow from "../../components/ListRow.js";
import NavigateButton from "../../components/NavigateButton.js";
import Notice from "../../components/Notice.js";
import SheetPage from "../../components/SheetPage.js";
import { useRecords } from "../../hooks/useSession.js";
import { getReasonMessage } from "../../i18n/errorMessages.js";
import { CATEGORY_ICONS } from "./placeIcons.js";

export default function NearbyPointScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { point } = route.params;
  const isAtLimit = useRecords("places").length >= MAX_PLACES;
  return (
    <SheetPage>
      <ListRow
        icon={CATEGORY_ICONS[point.category]}
        title={point.name}
        subtitle={t(`nearby.category.${point.category}`)}
      />
      {isAtLimit && <Notice title={getReasonMessage(t, "place-limit-exceeded")} />}
      <Button
        label={t("nearby.saveAsPlace")}
        icon={PlusIcon}
        isDisabled={isAtLimit}
        onPress={() => navigation.replace("PlaceEditor", { initialPlace: point })}
      />
      <NavigateButton destination={point} variant="tinted" />
    </SheetPage>
  );
}
