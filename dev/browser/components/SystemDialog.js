import { Modal } from "react-native";
import { useStore } from "zustand";
import { dialogStore } from "../standIns/dialogs.js";

/** Draws confirmations, permission prompts, the share sheet and the SMS composer. */
export default function SystemDialog() {
  const dialog = useStore(dialogStore, (state) => state.queue[0]);
  if (!dialog) return null;
  return (
    <Modal transparent>
      <div className="system-dialog-backdrop">
        <div className="system-dialog" role="alertdialog" aria-label={dialog.title} dir="auto">
          <h2>{dialog.title}</h2>
          <p>{dialog.message}</p>
          {dialog.buttons.map(({ value, label, isDestructive }) => (
            <button
              key={label}
              className={isDestructive ? "destructive" : undefined}
              onClick={() => dialog.onSelect(value)}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </Modal>
  );
}
