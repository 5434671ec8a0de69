import {existsSync} from 'node:fs';
import {homedir} from 'node:os';
import path from 'node:path';

const {env, platform} = process;

const ON_PATH = {
  folders: env.PATH.split(path.delimiter),
  programs: [
    // The headless shell builds no browser window around each page, so it is faster.
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
    'chrome.exe',
  ],
};

const INSTALLED = {
  darwin: {
    folders: ['/Applications', path.join(homedir(), 'Applications')],
    programs: ['Chromium', 'Google Chrome', 'Microsoft Edge'].map(
      name => `${name}.app/Contents/MacOS/${name}`,
    ),
  },
  win32: {
    folders: [env.LOCALAPPDATA, env.ProgramFiles, env['ProgramFiles(x86)']],
    programs: [
      'Chromium/Application/chrome.exe',
      'Google/Chrome/Application/chrome.exe',
      'Microsoft/Edge/Application/msedge.exe',
    ],
  },
};

const placesOf = ({folders, programs}) =>
  programs.flatMap(program =>
    folders.filter(Boolean).map(folder => path.join(folder, program)),
  );

/** The system's own Chromium, kept from calling out to its maker. */
export function chromiumOptions() {
  const executablePath =
    env.CHROMIUM ??
    [ON_PATH, INSTALLED[platform]]
      .filter(Boolean)
      .flatMap(placesOf)
      .find(place => existsSync(place));
  if (!executablePath) {
    throw new Error(
      'Install Chromium, Chrome or Edge, or set CHROMIUM to its program.',
    );
  }
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
  };
}
