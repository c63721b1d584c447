export const DEMO_PASSWORD = "porchlight-demo";

const DEMO_PEOPLE = {
  ana: { displayName: "Ana Rivera", description: "start here: a full circle, places and alerts" },
  maya: { displayName: "Maya Rivera", description: "on her way to School" },
  leo: { displayName: "Leo Rivera", description: "walking, with a low battery" },
  grandma: { displayName: "Gloria", description: "Grandma, last seen 48 minutes ago" },
  dad: { displayName: "Daniel Rivera", description: "Dad, paused, with alerts about Ana" },
  sam: { displayName: "Sam Okafor", description: "has invited Ana" },
  noor: { displayName: "Noor Haddad", description: "an empty account" },
};

/** Returns `{ displayName, description, email, password }` by name. `emailSuffix` precedes the "@". */
export function getDemoLogins(emailSuffix = "") {
  return Object.fromEntries(
    Object.entries(DEMO_PEOPLE).map(([name, person]) => [
      name,
      { ...person, email: `${name}${emailSuffix}@example.com`, password: DEMO_PASSWORD },
    ]),
  );
}
