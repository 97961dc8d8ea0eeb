import { DEFAULT_USERNAME, PASSWORD } from '../bank/users';

/** Signs in and consents as a person would, and reads the token off the last page. */
export async function obtainSetupToken(root: string, username = DEFAULT_USERNAME): Promise<string> {
  const submit = async (path: string): Promise<string> => {
    const body = new URLSearchParams({ username, password: PASSWORD });
    return (await fetch(`${root}/${path}`, { method: 'POST', body })).text();
  };
  await submit('create');
  const token = /data-token="([^"]+)"/.exec(await submit('consent'))?.[1];
  if (!token) throw new Error(`The sandbox gave no token for ${username}`);
  return token;
}
