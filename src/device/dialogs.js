import { Alert } from "react-native";

/** Returns the chosen option's `value`, or null. Android shows at most two options and Cancel. */
export function chooseOption({ title, message, options, cancelLabel }) {
  return new Promise((resolve) => {
    const cancelDialog = () => resolve(null);
    const optionButtons = options.map(({ value, label, isDestructive }) => ({
      text: label,
      style: isDestructive ? "destructive" : "default",
      onPress: () => resolve(value),
    }));
    const cancelButton = { text: cancelLabel, style: "cancel", onPress: cancelDialog };
    Alert.alert(title, message, [cancelButton, ...optionButtons], {
      cancelable: true,
      onDismiss: cancelDialog,
    });
  });
}

export async function confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const options = [{ value: true, label: confirmLabel, isDestructive }];
  return (await chooseOption({ title, message, options, cancelLabel })) ?? false;
}
