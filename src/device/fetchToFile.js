import ReactNativeBlobUtil from 'react-native-blob-util';

const STALL_MS = 30_000;

/** Writes the answer's body to `location`, and returns its HTTP status. */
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
    const response = await request;
    return response.info().status;
  } finally {
    clearTimeout(stallTimer);
  }
}
