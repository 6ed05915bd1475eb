import { createInterface } from 'node:readline'
import { buffer } from 'node:stream/consumers'
import { startTool, type ToolOptions } from './startTool'

export interface FfmpegOptions extends ToolOptions {
  /** Seconds of output written so far. */
  onProgress?(seconds: number): void
}

/** Runs ffmpeg to its end, overwriting outputs. Resolves with any errors that it logged and survived. */
export async function runFfmpeg(
  args: readonly string[],
  { onProgress, ...options }: FfmpegOptions = {}
): Promise<string> {
  const reporting = ['-progress', 'pipe:1', '-stats_period', '0.25']
  const ffmpeg = startTool('ffmpeg', ['-nostdin', '-y', ...reporting, ...args], options)
  createInterface({ input: ffmpeg.stdout }).on('line', (line) => {
    const microseconds = /^out_time_us=(\d+)$/.exec(line)?.[1]
    if (microseconds) onProgress?.(Number(microseconds) / 1e6)
  })
  return ffmpeg.done
}

/** Everything that a tool writes to its standard output, given `input` on its standard input. */
export async function readTool(
  tool: 'ffmpeg' | 'ffprobe',
  args: readonly string[],
  { input, ...options }: ToolOptions & { input?: Uint8Array } = {}
): Promise<Buffer> {
  const running = startTool(tool, args, options)
  running.stdin.end(input)
  const [output] = await Promise.all([buffer(running.stdout), running.done])
  return output
}

/** A path as ffmpeg must be given it, so that no name is read as an option or a protocol. */
export function fileArg(path: string): string {
  return `file:${path}`
}
