import { runPhotovideo } from './setup/runPhotovideo'

await runPhotovideo(process.argv.slice(2))
