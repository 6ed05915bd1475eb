import { Transform } from 'assemblyscript/transform'

/** V8 does not inline WebAssembly, and a call costs more than most of these functions' bodies. */
export default class InlineEverything extends Transform {
  afterCompile(module) {
    this.binaryen.setAlwaysInlineMaxSize(100_000)
    this.binaryen.setAllowInliningFunctionsWithLoops(true)
    module.runPasses(['inlining'])
  }
}
