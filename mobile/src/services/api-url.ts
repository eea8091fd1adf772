/** Returns the address without a trailing slash. */
export function parseApiUrl(
  apiUrl: string | undefined,
  { requiresHttps }: { requiresHttps: boolean },
): string {
  const pattern = requiresHttps ? /^https:\/\/./ : /^https?:\/\/./;
  if (!apiUrl || !pattern.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be ${requiresHttps ? 'an https' : 'an http or https'} URL; received ${apiUrl}`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
