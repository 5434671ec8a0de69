import path from 'node:path';
import {build} from 'vite';
import {previewConfig} from '../../dev/preview/viteConfig.js';

// Two runs at once need a folder each.
export const RUN_FOLDER = path.resolve(
  import.meta.dirname,
  '../..',
  process.env.JOURNEYS_DIR ?? '.local/journeys',
);

export const BUILT_PREVIEW = {
  outDir: path.join(RUN_FOLDER, 'preview'),
  emptyOutDir: true,
};

export default async function buildPreview() {
  await build({...previewConfig({}), build: BUILT_PREVIEW});
}
