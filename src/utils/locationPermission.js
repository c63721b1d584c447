export function isLocationGranted(permission) {
  return permission?.status === "whileInUse" || permission?.status === "always";
}
