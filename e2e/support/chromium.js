import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell builds no browser window around each page, so it is faster.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** The system's own Chromium, kept from calling out to its maker. */
export function chromiumOptions() {
  const onPath = NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(folder =>
      path.join(folder, name),
    ),
  ).find(existsSync);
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
