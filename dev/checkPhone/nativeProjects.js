import {PLATFORMS, runReactNative} from './tools.js';

export async function checkAutolinking(tempFolder) {
  const {stdout} = await runReactNative(['config'], tempFolder);
  const {project, dependencies} = JSON.parse(stdout);
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`React Native finds no ${platform} project.`);
    }
  }
  console.log(
    `Autolinking finds ${Object.keys(dependencies).length} native libraries.`,
  );
}

export async function checkCodegen(tempFolder) {
  // iOS only: for Android, codegen writes into node_modules whatever it is told.
  await runReactNative(
    ['codegen', '--platform=ios', `--outputPath=${tempFolder}`],
    tempFolder,
  );
  console.log('Codegen runs.');
}
