/** For servers that report none: 0.8 at the expected time, then ever slower, and never full. */
export function estimateProgress(expectedSeconds: number): () => number {
  const startedAt = performance.now()
  return () => {
    const share = (performance.now() - startedAt) / 1000 / expectedSeconds
    return share <= 1 ? 0.8 * share : 0.95 - 0.15 / share
  }
}
