// npm runs this before it packs, also when it installs from a git URL, and after every install.
import { buildServer } from './setup/buildServer'
import { buildWeb } from './setup/buildWeb'
import { carryOnnxRuntime } from './setup/carryOnnxRuntime'
import { runStep } from './setup/commands'

await runStep(['husky'])
// An install made by `run.js` is followed by a task that builds what it needs.
if (!process.env.PHOTOVIDEO_INSTALLING) {
  await Promise.all([buildServer(), buildWeb({ minify: true })])
  await carryOnnxRuntime()
}
