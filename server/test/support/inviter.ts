import type { TestServer } from './test-server';

export async function anInviter(server: TestServer) {
  const user = await server.signIn();
  const invitations = async () => (await user.request('GET', '/invitations')).json();

  return { ...user, invitations, code: (await invitations()).code };
}
