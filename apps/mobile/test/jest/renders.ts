interface Fiber {
  type: { name?: string } | string | null
  flags: number
  child: Fiber | null
  sibling: Fiber | null
  alternate: Fiber | null
}

const PERFORMED_WORK = 1

let rendered: string[] | undefined

/** Walks only what a commit touched: an untouched subtree keeps the very same child. */
function collect(fiber: Fiber, names: string[]) {
  if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK)
    names.push((fiber.type as () => void).name)
  if (fiber.child === fiber.alternate?.child) return
  for (let child = fiber.child; child; child = child.sibling) collect(child, names)
}

// React reports each commit to this hook, if it is there when React loads.
Object.assign(globalThis, {
  __REACT_DEVTOOLS_GLOBAL_HOOK__: {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_: number, root: { current: Fiber }) =>
      rendered && collect(root.current, rendered)
  }
})

/** The name of each component that renders during the work, once for each render. */
export async function rendersDuring(work: () => Promise<void>) {
  const names: string[] = (rendered = [])
  await work().finally(() => (rendered = undefined))
  return names
}
