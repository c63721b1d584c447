import { useTheme } from "../hooks/useTheme.js";
import { getBatteryColorName, getBatteryCategory } from "../utils/battery.js";
import {
  BatteryChargingIcon,
  BatteryFullIcon,
  BatteryLowIcon,
  BatteryMediumIcon,
} from "./icons.js";

const ICONS_BY_LEVEL = {
  charging: BatteryChargingIcon,
  low: BatteryLowIcon,
  medium: BatteryMediumIcon,
  high: BatteryFullIcon,
};

export default function BatteryIcon({ fix, size }) {
  const { colors } = useTheme();
  const Icon = ICONS_BY_LEVEL[getBatteryCategory(fix)];
  return <Icon size={size} color={colors[getBatteryColorName(fix)]} />;
}
