import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's own Chromium, kept from calling out to its maker. */
export function chromiumOptions() {
  const onPath = process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);
  const executablePath = process.env.CHROMIUM ?? onPath;
  if (!executablePath) {
    throw new Error(
      'Put Chromium on the PATH, or set CHROMIUM to its program.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
  };
}
