import { MOBILE, runCommand, TOOL_ENV } from './setup/commands'
import { ensurePrograms } from './setup/programs'

const PORT = '8787'

await ensurePrograms(['ffmpeg'])
const serve = ['serve', '--test-purchases', '--port', PORT, '--data-dir', '.data']
const server = ['tsx', 'watch', '--clear-screen=false', 'apps/server/src/main.ts', ...serve]
const env = { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}`, ...TOOL_ENV }
const statuses = await Promise.all([
  // The keyboard belongs to Expo's menu.
  runCommand([...server, ...process.argv.slice(2)], { stdio: ['ignore', 'inherit', 'inherit'] }),
  runCommand(['npm', 'run', '-s', 'web'], { cwd: MOBILE, env })
])
process.exitCode = Math.max(...statuses)
