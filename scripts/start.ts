import { buildWeb } from './setup/buildWeb'
import { ensurePrograms } from './setup/programs'
import { runPhotovideo } from './setup/runPhotovideo'

await ensurePrograms(['ffmpeg'])
await buildWeb()
// The server downloads the depth model's weights itself, with a progress bar.
await runPhotovideo(['serve', '--test-purchases', ...process.argv.slice(2)])
