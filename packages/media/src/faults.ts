import { UserFacingError } from '@photovideo/domain'

/** Node, ffmpeg and libvips each report a full disk in their own way, but all in these words. */
const NO_SPACE = /ENOSPC|EDQUOT|No space left on device|Disk quota exceeded/i

/** The same error, unless it means that the disk is full: then one that says so. */
export function explainFullDisk(error: unknown): unknown {
  if (!(error instanceof Error) || !NO_SPACE.test(error.message)) return error
  return new UserFacingError('disk_full', "The server's disk is full. Try again later.", {
    cause: error
  })
}

export function unusableInput(message: string, cause?: unknown): UserFacingError {
  return new UserFacingError('invalid_input', message, { cause })
}

/** Blames the file for an error in reading it, unless the error already has a cause of its own. */
export function blameFile(error: unknown, message: string, signal?: AbortSignal): unknown {
  if (signal?.aborted) return signal.reason
  const explained = explainFullDisk(error)
  const isSystemError = explained instanceof Error && 'syscall' in explained
  if (explained instanceof UserFacingError || isSystemError) return explained
  return unusableInput(message, error)
}
