import { useStore } from "zustand";
import { changeSystemSettings, phoneStore } from "../phoneStore.js";

export default function SettingCheckbox({ field, label, isSystemSetting }) {
  const isChecked = useStore(phoneStore, (state) => state[field]);
  const applyChanges = isSystemSetting ? changeSystemSettings : phoneStore.setState;
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => applyChanges({ [field]: event.target.checked })}
      />
      {label}
    </label>
  );
}
