import "./switch.css";

/** Looks like the iOS switch. react-native-web's own ignores `thumbColor` while it is on. */
export default function Switch({ accessibilityLabel, value, disabled, onValueChange, trackColor }) {
  return (
    <button
      type="button"
      role="switch"
      className="phone-switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onClick={() => onValueChange(!value)}
      style={{ backgroundColor: trackColor[value] }}
    />
  );
}
