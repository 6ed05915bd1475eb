/** Indexes into MediaPipe's landmarks. Pairs are the person's own left, then their right. */
export const NOSE = 0
export const EARS = [7, 8] as const
export const SHOULDERS = [11, 12] as const
export const ELBOWS = [13, 14] as const
export const WRISTS = [15, 16] as const
export const HIPS = [23, 24] as const
export const KNEES = [25, 26] as const
export const ANKLES = [27, 28] as const
