import { useFormState } from "react-hook-form";
import { useAnnouncement } from "../hooks/useAnnouncement.js";
import { CircleAlertIcon } from "./icons.js";
import Notice from "./Notice.js";

/** Shows why the last submission of `form` failed (see `useFormRequest`). */
export default function FormError({ form }) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  useAnnouncement(message);
  return message ? <Notice tone="danger" icon={CircleAlertIcon} title={message} /> : null;
}
