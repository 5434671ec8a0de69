import ReactNativeBlobUtil from 'react-native-blob-util';

const STALL_MS = 30_000;

/** Writes the answer's body to `location`, and returns its {status, type}. */
export async function fetchToFile({url, headers, location}) {
  const request = ReactNativeBlobUtil.config({path: location}).fetch(
    'GET',
    url,
    headers,
  );

  // On Android the library would wait for ever on a connection gone silent.
  let stallTimer;
  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => request.cancel(), STALL_MS);
  }
  restartStallTimer();
  request.progress(restartStallTimer);

  try {
    const {status, headers: answered} = (await request).info();
    // Each system spells the header's name as the server did.
    return {status, type: answered['Content-Type'] ?? answered['content-type']};
  } finally {
    clearTimeout(stallTimer);
  }
}
