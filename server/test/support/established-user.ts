import { aReceipt, showReceipt } from '../billing/support/stand-in-purchase';
import { aConversation } from '../companion/chatting';
import { anAddress, aPushToken, askForCode, typeCode } from '../reports/support/mailing';
import { anInviter } from './inviter';
import { aSealedRow, aWorryRow } from './rows';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

export async function turnEmailOn({ services }: TestServer, user: TestUser) {
  const address = anAddress();
  await askForCode(user, address);
  await typeCode(user, /\d{6}/.exec(services.mailer.sent.at(-1).text)[0]);

  return address;
}

/** Someone who has used every part of the server. `traces` is what it now stores that is theirs alone. */
export async function anEstablishedUser(server: TestServer) {
  const user = await anInviter(server);
  const changes = [aWorryRow(), aSealedRow()];
  const [receipt, token, reply] = [aReceipt(), aPushToken(), crypto.randomUUID()];

  await user.sync({ changes });
  await showReceipt(user, receipt);
  await user.request('POST', '/chat', aConversation());
  await user.request('POST', '/chat/reports', { text: reply });
  await user.request('PUT', '/push-token', { token });
  await server.signIn({ inviteCode: user.code });
  const address = await turnEmailOn(server, user);

  const recordIds = changes.map(({ id }) => id);
  const traces = [user.identityToken, user.code, receipt, token, reply, address, ...recordIds];
  return { ...user, traces };
}
