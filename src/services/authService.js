import {
  EmailAuthProvider,
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from "firebase/auth";

/** Calls `onChange` with `{ uid, email }`, or with null when signed out. */
export function subscribeToAuthUser(firebase, onChange) {
  return onAuthStateChanged(firebase.auth, (user) =>
    onChange(user && { uid: user.uid, email: user.email }),
  );
}

export function signInUser(firebase, { email, password }) {
  return signInWithEmailAndPassword(firebase.auth, email, password);
}

export function createAuthUser(firebase, { email, password }) {
  return createUserWithEmailAndPassword(firebase.auth, email, password);
}

export function signOutUser(firebase) {
  return signOut(firebase.auth);
}

/** Resolves for an unknown `email` too, so that the form does not reveal who has an account. */
export async function requestPasswordReset(firebase, { email, language }) {
  firebase.auth.languageCode = language;
  try {
    await sendPasswordResetEmail(firebase.auth, email);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}

/** Firebase Auth revokes the refresh token of every other device on a password change. */
export async function changePassword(firebase, { currentPassword, newPassword }) {
  const user = firebase.auth.currentUser;
  try {
    await reauthenticateWithCredential(
      user,
      EmailAuthProvider.credential(user.email, currentPassword),
    );
  } catch (error) {
    const isWrongPassword = ["auth/invalid-credential", "auth/wrong-password"].includes(error.code);
    throw isWrongPassword
      ? Object.assign(error, { details: { reason: "wrong-current-password" } })
      : error;
  }
  await updatePassword(user, newPassword);
}

/** Asks Auth whether the sign-in was revoked. If so, the SDK signs out and this rejects. */
export async function verifySignIn(firebase) {
  await firebase.auth.authStateReady();
  await firebase.auth.currentUser?.reload();
}
