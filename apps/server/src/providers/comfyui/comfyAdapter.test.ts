import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { FakeComfy } from '../testing/fakeComfy'
import { connect, eventually, useFixtures } from '../testing/remoteRig'
import { checkWorkflows } from './checkWorkflows'

const fixtures = useFixtures()

async function startHeldClip(prepare?: (server: FakeComfy) => void) {
  const { server, provider } = await connect(fixtures, new FakeComfy(fixtures.render))
  server.decide = () => 'hold'
  prepare?.(server)
  const [request, context] = [await fixtures.request(), fixtures.context()]
  const outcome = provider.generate(request, context).then(
    () => 'made',
    (error: Error) => error.message
  )
  const nthJob = (count: number) =>
    eventually(() => server.jobs[count - 1] ?? expect.fail('No job'))
  return { server, request, context, outcome, nthJob, job: await nthJob(1) }
}

describe('ComfyUI', () => {
  it("passes on the sampler's live progress, and no other node's", async () => {
    const { server, context, outcome, job } = await startHeldClip()
    server.reportProgress(job, 9, 10, 'weights')
    server.reportProgress(job, 10, 20)
    await eventually(() => expect(context.progress).toEqual([0.475]))
    await server.end(job)
    expect(await outcome).toBe('made')
  })

  it('finishes when a proxy refuses the socket', async () => {
    const { server, outcome, job } = await startHeldClip((comfy) => (comfy.refusesSockets = true))
    await server.end(job)
    expect(await outcome).toBe('made')
  })

  it('finds a prompt whose reply was lost, and does not send it again', async () => {
    const { server, outcome, job } = await startHeldClip(
      (comfy) => (comfy.createFaults = ['loseReply'])
    )
    await server.end(job)
    expect(await outcome).toBe('made')
    expect(server.jobs).toHaveLength(1)
  })

  it('sends a prompt again when a restart lost it, but only once', async () => {
    const { server, request, outcome, nthJob } = await startHeldClip()
    server.restart()
    expect((await nthJob(2)).files).toEqual([readFileSync(request.inputs[0]!.path)])
    server.restart()
    expect(await outcome).toBe("The model's server lost the job twice.")
    expect(server.jobs).toHaveLength(2)
  })

  it("cancels a waiting prompt without interrupting someone else's", async () => {
    const { server, context, job } = await startHeldClip((comfy) => (comfy.isBusy = true))
    context.abort(new Error('Deleted'))
    await eventually(() => expect(server.holdsUserData()).toBe(false))
    expect(job.state).toBe('cancelled')
    expect(server.calls).not.toContain('POST /interrupt')
  })

  it('names the node of a rejected workflow', async () => {
    const { server, provider } = await connect(fixtures, new FakeComfy(fixtures.render))
    server.rejectsGraphs = true
    await expect(provider.generate(await fixtures.request(), fixtures.context())).rejects.toThrow(
      "The model's server rejected the workflow at Draw."
    )
  })
})

describe('checking a workflow against the server', () => {
  const graph = { 1: { class_type: 'Loader', inputs: { name: 'big.pth' } } }
  it.each([
    [undefined, 'lacks the nodes Loader'],
    [{ name: [['small.pth']] }, 'lacks big.pth'],
    [{ name: ['COMBO', { options: [] }] }, 'lacks big.pth'],
    [{ name: [['big.pth']], device: ['STRING'] }, 'does not set Loader.device']
  ])('%j: %s', (required, expected) => {
    const info = required && { input: { required, optional: {} }, output: [] }
    expect(checkWorkflows([graph], new Map([['Loader', info as never]]))).toContain(expected)
  })
})
