import ListRow from "./ListRow.js";
import ThemedSwitch from "./ThemedSwitch.js";

export default function SwitchRow({ switchLabel, value, onValueChange, isDisabled, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      control={
        <ThemedSwitch
          label={switchLabel ?? rowProps.title}
          value={value}
          onValueChange={onValueChange}
          isDisabled={isDisabled}
        />
      }
    />
  );
}
