import { useAnnouncement } from "../hooks/useAnnouncement.js";
import AppText from "./AppText.js";

export default function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondaryStrong" color="danger" style={style}>
      {message}
    </AppText>
  );
}
