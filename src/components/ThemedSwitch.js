import { useRuntime } from "../hooks/useRuntime.js";
import { useTheme } from "../hooks/useTheme.js";

export default function ThemedSwitch({ label, value, onValueChange, isDisabled = false }) {
  const { colors } = useTheme();
  const { Switch, haptics } = useRuntime().device;
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      disabled={isDisabled}
      onValueChange={(nextValue) => {
        haptics.playSelection();
        onValueChange(nextValue);
      }}
      trackColor={{ true: colors.accentFill, false: colors.staleFill }}
      ios_backgroundColor={colors.staleFill}
      thumbColor={colors.onFill}
    />
  );
}
