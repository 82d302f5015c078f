/** Decides what happens to one request. `deliver` takes it to the server, and may be repeated. */
export type Fault = (deliver: () => Promise<Response>) => Promise<Response>;

export const loseRequest: Fault = () => Promise.reject(new Error('fetch failed: request lost'));

export const loseReply: Fault = async (deliver) => {
  await (await deliver()).text();
  throw new Error('fetch failed: reply lost');
};

export const repeatRequest: Fault = async (deliver) => {
  await (await deliver()).text();
  return deliver();
};

export const noFault: Fault = (deliver) => deliver();

/** The server has answered, and `action` happens before the phone hears of it. */
export function beforeTheReply(action: () => unknown): Fault {
  return async (deliver) => {
    const response = await deliver();
    await action();
    return response;
  };
}

/** What the server answers once a session token has expired. */
export const expireSessionToken: Fault = () =>
  Promise.resolve(Response.json({ code: 'unauthorized', message: 'Expired.' }, { status: 401 }));

/** What the server answers once an identity token has expired. */
export const expireIdentityToken: Fault = () =>
  Promise.resolve(Response.json({ code: 'sign_in_failed', message: 'Expired.' }, { status: 401 }));

/** The network between one phone and the server. */
export function createWire() {
  const faults = new Map<string, Fault[]>();
  const requests: { path: string; body: string }[] = [];

  const send: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const { url, method, headers } = request;
    const path = new URL(url).pathname;
    const body = await request.text();
    requests.push({ path, body });

    const fault = faults.get(path)?.shift() ?? noFault;
    return fault(() => fetch(url, { method, headers, body: body || undefined }));
  };

  /** The bodies sent to `path` so far. */
  function sentTo(path: string) {
    return requests.filter((request) => request.path === path).map(({ body }) => JSON.parse(body));
  }

  return {
    send,
    /** The next requests to `path` meet these faults, one each. */
    next: (path: string, ...upcoming: Fault[]) => void faults.set(path, upcoming),
    sentTo,
    sentChanges: () => sentTo('/sync').flatMap((request) => request.changes),
  };
}
