/** Maps an Expo permission response to "granted", "denied", or "blocked" when only the settings can grant it. */
export function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}
