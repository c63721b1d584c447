import { useStore } from "zustand";
import { phoneStore } from "../phoneStore.js";

export default function BatteryControl() {
  const batteryPct = useStore(phoneStore, (state) => state.batteryPct);
  return (
    <label className="full-width">
      Battery
      <input
        type="range"
        value={batteryPct}
        onChange={(event) => phoneStore.setState({ batteryPct: event.target.valueAsNumber })}
      />
      {batteryPct}%
    </label>
  );
}
