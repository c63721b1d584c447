import { useStore } from "zustand";
import { changeSystemSettings, phoneStore } from "../phoneStore.js";

export default function PermissionSelect({ field, label, statusLabels }) {
  const selectedStatus = useStore(phoneStore, (state) => state[field]);
  return (
    <label className="stacked">
      {label}
      <select
        value={selectedStatus}
        onChange={(event) => changeSystemSettings({ [field]: event.target.value })}
      >
        {Object.entries(statusLabels).map(([status, statusLabel]) => (
          <option key={status} value={status}>
            {statusLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
