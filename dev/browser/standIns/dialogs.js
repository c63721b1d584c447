import { createStore } from "zustand/vanilla";

/** The open system dialogs. The first in `queue` is on screen. */
export const dialogStore = createStore(() => ({ queue: [] }));

/** Shows a system dialog and resolves with the `value` of the pressed entry of `buttons`. */
export function showSystemDialog({ title, message, buttons }) {
  return new Promise((resolve) => {
    function onSelect(value) {
      dialogStore.setState(({ queue }) => ({ queue: queue.slice(1) }));
      resolve(value);
    }
    dialogStore.setState(({ queue }) => ({
      queue: [...queue, { title, message, buttons, onSelect }],
    }));
  });
}

export const dialogs = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    showSystemDialog({
      title,
      message,
      buttons: [
        { value: true, label: confirmLabel, isDestructive },
        { value: false, label: cancelLabel },
      ],
    }),
  chooseOption: ({ title, message, options, cancelLabel }) =>
    showSystemDialog({
      title,
      message,
      buttons: [...options, { value: null, label: cancelLabel }],
    }),
};
