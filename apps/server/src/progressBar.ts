const BAR_CELLS = 30

/** Redrawn in place on a terminal; elsewhere, a line for each tenth. */
export function progressBar(): (fraction: number) => void {
  const { stderr } = process
  let shown = -1
  return (fraction) => {
    const step = Math.floor(fraction * (stderr.isTTY ? 100 : 10))
    if (step === shown) return
    shown = step
    const bar = '█'.repeat(Math.round(fraction * BAR_CELLS)).padEnd(BAR_CELLS, '░')
    const line = `${bar} ${Math.floor(fraction * 100)}%`
    stderr.write(stderr.isTTY && fraction < 1 ? `${line}\r` : `${line}\n`)
  }
}
