import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { fetchRecordedPushes } from "../../recordedPushes.js";
import { emitPhoneEvent, phoneStore } from "../phoneStore.js";

const POLL_INTERVAL_MS = 2000;

function tapPush({ data: { type, memberId } }) {
  emitPhoneEvent("notificationTap", { type, memberId });
}

export default function PushList() {
  const pushToken = useStore(phoneStore, (state) => state.pushToken);
  const [pushes, setPushes] = useState([]);

  useEffect(() => {
    const refreshPushes = () =>
      fetchRecordedPushes(pushToken).then(setPushes, () => setPushes(null));
    const timer = setInterval(refreshPushes, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pushToken]);

  if (!pushes) return <p>No connection to the emulators.</p>;
  if (pushes.length === 0) return <p>None yet. Click one here to tap it.</p>;
  return (
    <ul>
      {pushes.map((push) => (
        <li key={push.id}>
          <button dir="auto" onClick={() => tapPush(push)}>
            <strong>{push.title}</strong> {push.body}
          </button>
        </li>
      ))}
    </ul>
  );
}
