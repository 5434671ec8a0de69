import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';

async function forward(serverUrl, {method, url, headers}, body) {
  const request = http.request(serverUrl + url, {
    method,
    headers: {...headers, 'accept-encoding': 'identity'},
    agent: false,
  });
  const [reply] = await once(request.end(body), 'response');
  return {
    status: reply.statusCode,
    type: reply.headers['content-type'],
    body: await buffer(reply),
  };
}

// A fate is given `deliver()`, which takes the request to the server and gives
// the reply. What the fate gives goes to the phone, and null cuts the line.

export const delivered = deliver => deliver();

export const requestLost = () => null;

export const replyLost = deliver => deliver().then(() => null);

export const silence = () => new Promise(() => {});

export const badGateway = () => ({status: 502, body: 'Bad Gateway'});

export const signInPage = () => ({
  status: 200,
  body: '<h1>Hotel Wi-Fi</h1>',
});

export const serverError = () => ({
  status: 500,
  type: 'application/json',
  body: JSON.stringify({error: {code: 'server_error', message: 'It broke.'}}),
});

/** Makes a page of GET /changes say that it is not the last. */
export async function withMoreToCome(deliver) {
  const reply = await deliver();
  return {
    ...reply,
    body: JSON.stringify({...JSON.parse(reply.body), hasMore: true}),
  };
}

/**
 * A loopback proxy between one phone and the server. `calls` lists what it has
 * been asked, each as "PATCH /documents/<id>", and patterns are tried on those.
 */
export async function startNetwork(serverUrl) {
  let isCut = false;
  const calls = [];
  let rules = [];
  let ended = 0;

  async function carry(request, response) {
    const call = `${request.method} ${request.url}`;
    calls.push(call);
    request.socket.once('close', () => ended++);
    const rule = rules.find(each => each.times > 0 && call.match(each.pattern));
    if (rule) {
      rule.times -= 1;
    }
    const body = await buffer(request);
    const fate = rule?.fate ?? delivered;
    const reply = await fate(() => forward(serverUrl, request, body));
    if (reply) {
      const {status, type = 'text/html'} = reply;
      response.writeHead(status, {'Content-Type': type, Connection: 'close'});
      response.end(reply.body);
    } else {
      response.destroy();
    }
  }

  const proxy = http.createServer((request, response) =>
    isCut
      ? response.destroy()
      : carry(request, response).catch(() => response.destroy()),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const treat = (pattern, fate, times = Infinity) =>
    rules.unshift({pattern, fate, times});

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    calls,
    count: pattern => calls.filter(call => call.match(pattern)).length,
    isQuiet: () => ended > 0 && ended === calls.length,
    treat,
    /**
     * Holds back the reply to the next such call. Once the server has answered,
     * this resolves to a function that lets the reply through.
     */
    holdReply: pattern =>
      new Promise(onAnswered => {
        const held = async deliver => {
          const reply = await deliver();
          await new Promise(release => onAnswered(release));
          return reply;
        };
        treat(pattern, held, 1);
      }),
    /** While it is cut, no call gets through or is listed. */
    setCut(value) {
      isCut = value;
    },
    mend() {
      rules = [];
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
