import { useTranslation } from "react-i18next";
import Card from "./Card.js";
import ListRow from "./ListRow.js";

/** A card with `<keyPrefix>.<key>.title` and `.message` for each key of `iconsByKey`. */
export default function ExplanationCard({ label, keyPrefix, iconsByKey, tone }) {
  const { t } = useTranslation();
  return (
    <Card label={label}>
      {Object.entries(iconsByKey).map(([key, icon]) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`${keyPrefix}.${key}.title`)}
          subtitle={t(`${keyPrefix}.${key}.message`)}
        />
      ))}
    </Card>
  );
}
