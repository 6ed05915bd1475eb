import type { Page } from 'playwright-core'

/**
 * React reports each commit to its DevTools hook, in a production build too. A fiber whose lowest
 * flag is set was rendered, and a subtree that React skipped keeps the very same children.
 * It is a string because a bundler's helpers would not exist in the page.
 */
const HOOK = `
  globalThis.componentRenders = 0
  function count(fiber) {
    for (; fiber; fiber = fiber.sibling) {
      globalThis.componentRenders += fiber.flags & 1
      if (fiber.child !== fiber.alternate?.child) count(fiber.child)
    }
  }
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (renderer, root) => count(root.current)
  }`

/** Call before the page loads. The result says how many components have rendered so far. */
export async function countRenders(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(HOOK)
  return () => page.evaluate<number>('componentRenders')
}
