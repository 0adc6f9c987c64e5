// Checks what can be known about a release without a native toolchain. docs/releasing.md lists the checks.
import { rmSync } from 'node:fs'
import { after } from 'node:test'

import { describeAndroidProject } from './release/androidChecks.mjs'
import { describeBundles } from './release/bundleChecks.mjs'
import { describeIosProject } from './release/iosChecks.mjs'
import { generateNativeProjects } from './release/nativeProjects.mjs'

const projectDirectory = generateNativeProjects()
after(() => rmSync(projectDirectory, { recursive: true }))

describeAndroidProject(projectDirectory)
describeIosProject(projectDirectory)
describeBundles()
