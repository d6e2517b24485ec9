/** Data must be encrypted in transit, so a release build accepts only an HTTPS address. */
export function parseServerUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// address, got "${value ?? ''}"`);
  }
  return value;
}
