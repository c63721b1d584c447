import { useStore } from "zustand";
import { phoneStore } from "../phoneStore.js";

function formatDetail(value) {
  return typeof value === "string" ? value : JSON.stringify(value);
}

export default function SystemLog() {
  const systemLog = useStore(phoneStore, (state) => state.systemLog);
  if (systemLog.length === 0) return <p>Messages, shares, links and copied text appear here.</p>;
  const items = systemLog.map(({ type, ...details }, index) => (
    <li key={index}>
      <strong>{type}</strong> {Object.values(details).map(formatDetail).join(" · ")}
    </li>
  ));
  return <ul>{items.reverse()}</ul>;
}
