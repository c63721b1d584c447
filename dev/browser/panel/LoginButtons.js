import { getDemoLogins } from "../../demo/logins.js";
import { createInitialPhoneState, phoneStore } from "../phoneStore.js";

// Starts from an erased phone, so that nothing of the previous account remains in this tab.
function restartWithLogin({ email, password }) {
  sessionStorage.clear();
  phoneStore.setState({ ...createInitialPhoneState(), pendingLogin: { email, password } });
  window.location.reload();
}

export default function LoginButtons() {
  return (
    <>
      {Object.values(getDemoLogins()).map((login) => (
        <button
          key={login.email}
          title={`${login.email}: ${login.description}`}
          onClick={() => restartWithLogin(login)}
        >
          {login.displayName}
        </button>
      ))}
      <a href="/" target="_blank" rel="noreferrer">
        Open a second phone
      </a>
    </>
  );
}
