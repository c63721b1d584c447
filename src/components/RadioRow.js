import { useTheme } from "../hooks/useTheme.js";
import { CheckIcon } from "./icons.js";
import ListRow from "./ListRow.js";

export default function RadioRow({ isSelected, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <CheckIcon size={20} color={colors.accent} />}
    />
  );
}
