import { cpSync, mkdtempSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { REPOSITORY_DIRECTORY, runExpo } from './runExpo.mjs'

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins']

/** Runs a clean prebuild in a new temporary directory and returns its path. The caller deletes it. */
export function generateNativeProjects() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pipkin-prebuild-'))
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true })
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction')

  runExpo('cli', ['prebuild', '--clean', '--no-install'], projectDirectory)
  return projectDirectory
}

/** Returns `{ name, androidDirectories }` for each Expo module and React Native library that `platform` links. */
export function listLinkedPackages(projectDirectory, platform) {
  const runAutolinking = command =>
    JSON.parse(runExpo('autolinking', [command, '--platform', platform, '--json'], projectDirectory))

  const expoModules = runAutolinking('resolve').modules.map(module => ({
    name: module.packageName,
    androidDirectories: module.projects?.map(project => project.sourceDir) ?? [],
  }))
  const reactNativeLibraries = Object.values(runAutolinking('react-native-config').dependencies).map(library => ({
    name: library.name,
    androidDirectories: [library.platforms.android?.sourceDir].filter(Boolean),
  }))
  return [...expoModules, ...reactNativeLibraries]
}
