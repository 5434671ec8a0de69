import {randomUUID} from 'node:crypto';
import {EVENT_SOURCE, ignoring} from './ignoring.js';

const WIFI = {
  type: 'wifi',
  isConnected: true,
  details: {isConnectionExpensive: false},
};

/** Each part keeps the headers that React Native's FormData wrote for it. */
function toMultipart(parts, disk) {
  const boundary = randomUUID();
  const chunks = parts.flatMap(({headers, string, uri}) => [
    `--${boundary}\r\n`,
    ...[...new Headers(headers)].map(header => `${header.join(': ')}\r\n`),
    '\r\n',
    string ?? disk.read(uri),
    '\r\n',
  ]);
  return new Blob([...chunks, `--${boundary}--\r\n`], {
    type: `multipart/form-data; boundary=${boundary}`,
  });
}

/** Requests and downloads, on Wi-Fi that reaches the server and nothing else. */
export function createNetworkModules(host, disk) {
  const {platform, engine, emit, serverUrl, onFault} = host;
  let lastRequestId = 0;

  async function ask({method, url, headers, data = {}}) {
    if (new URL(url).origin !== serverUrl) {
      const error = new Error(`The app called ${url}, which isn't its server.`);
      onFault(error);
      throw error;
    }
    const request = {method, headers: new Headers(headers), body: data.string};
    if (data.formData) {
      request.body = toMultipart(data.formData, disk);
      request.headers.set('content-type', request.body.type);
    }
    const response = await fetch(url, request);
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      bytes: Buffer.from(await response.arrayBuffer()),
    };
  }

  async function send(id, request) {
    try {
      const {status, headers, bytes} = await ask(request);
      const body =
        request.responseType === 'blob'
          ? {blobId: randomUUID(), offset: 0, size: bytes.length}
          : bytes.toString(request.responseType === 'text' ? 'utf8' : 'base64');
      emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
      emit('didReceiveNetworkData', [id, body]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message]);
    }
  }

  const senders = {
    ios(request, onStarted) {
      lastRequestId += 1;
      onStarted(lastRequestId);
      send(lastRequestId, request);
    },
    android(method, url, id, headers, data, responseType) {
      send(id, {method, url, headers, data, responseType});
    },
  };

  return {
    Networking: {
      ...EVENT_SOURCE,
      ...ignoring('abortRequest'),
      sendRequest: senders[platform],
    },
    BlobModule: {
      ...ignoring('addNetworkingHandler', 'createFromParts', 'release'),
      getConstants: () => ({BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null}),
    },
    // `fetch` only asks that it exists: the app reads no answer as a blob.
    FileReaderModule: {},
    RNCNetInfo: {
      ...EVENT_SOURCE,
      ...ignoring('configure'),
      getCurrentState: async () => WIFI,
    },
    ReactNativeBlobUtil: {
      ...EVENT_SOURCE,
      // The library looks for the second to tell that it is linked.
      ...ignoring('enableProgressReport', 'fetchBlobForm'),
      getConstants: () => ({}),
      fetchBlob({path}, _taskId, method, url, headers, _body, onDone) {
        ask({method, url, headers})
          .then(({bytes, ...answer}) => {
            disk.write(path, bytes);
            engine.run(onDone, null, 'path', path, engine.copyIn(answer));
          })
          .catch(error => engine.run(onDone, error.message));
      },
    },
  };
}
