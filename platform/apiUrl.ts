/** The server's address from the build's settings, without a closing slash. */
export function checkedApiUrl(setting: string | undefined, {release}: {release: boolean}): string {
  if (!setting) throw new Error('API_URL is not set. Copy .env.example to .env, fill it in, and build again.');
  if (!/^https?:\/\/[^\s/]\S*$/.test(setting)) throw new Error(`API_URL is not a web address: ${setting}`);
  if (release && !setting.startsWith('https://'))
    throw new Error(`API_URL must start with https:// in a release: ${setting}`);
  return setting.replace(/\/+$/, '');
}
