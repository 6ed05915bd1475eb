import { randomUUID } from 'node:crypto'
import { isUnfinished, PRODUCTS, UserFacingError, type Job } from '@photovideo/domain'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { auditBooks } from '../testing/auditBooks'
import { makePhoto } from '../testing/fixtures'
import { ModelWallet } from '../testing/ModelWallet'
import { DATABASES } from '../testing/testDatabases'
import { Mirror, photoOrder, textOrder, type TestUser } from '../testing/TestUser'
import { useScriptedServer } from '../testing/useScriptedServer'

const ACTIONS = [
  ...(['order', 'order', 'orderPhoto', 'upload', 'spoilUpload', 'succeed', 'succeed'] as const),
  ...([
    'refuse',
    'crash',
    'retry',
    'retake',
    'retake',
    'delete',
    'buy',
    'restore',
    'timeOut'
  ] as const)
]

interface Step {
  action: (typeof ACTIONS)[number]
  who: number
  pick: number
  replyLost: boolean
}

const stepArbitrary = fc.record<Step>({
  action: fc.constantFrom(...ACTIONS),
  who: fc.nat(),
  pick: fc.nat(),
  replyLost: fc.boolean()
})

interface Person {
  user: TestUser
  mirror: Mirror
  wallet: ModelWallet
  jobs: Map<string, Job>
}

const photo = await makePhoto()

describe.each(DATABASES)('a seeded mix of everything, on the %s database', (database) => {
  const suite = useScriptedServer({ database, limits: { unfinishedJobs: 99 } }, 16)

  async function simulate(seed: number) {
    const people: Person[] = []
    const receipts: { id: string; productId: string; wallet: ModelWallet }[] = []
    const happened = new Set<string>()

    function settle(person: Person, job: Job, status: 'succeeded' | 'refunded') {
      person.wallet.settle(job.id, status)
      person.jobs.set(job.id, { ...job, status })
    }

    async function act(person: Person, { action, pick, replyLost }: Step) {
      const { user, wallet, jobs } = person
      const choose = <Item>(items: Item[]) => items[pick % items.length]
      const jobThat = (fits: (job: Job) => unknown) => choose([...jobs.values()].filter(fits))
      /** A client whose reply was lost sends the same request again. */
      const send = async <Result>(request: () => Promise<Result>) => {
        if (replyLost) await request()
        return request()
      }

      async function charge(path: string, body: object, cost: number) {
        const key = randomUUID()
        const answer = await send(() => user.call<Job>('POST', path, body, key))
        expect(answer.status).toBe(wallet.credits >= cost ? 201 : 402)
        if (answer.status !== 201) return
        wallet.hold(answer.body.id, cost)
        jobs.set(answer.body.id, answer.body)
        return true
      }

      async function finish(error?: Error) {
        // The oldest is sure to have a worker.
        const job = [...jobs.values()].find(({ status }) => /queued|running/.test(status))
        if (!job) return
        await (error ? suite.fail(user, job, error) : suite.succeed(user, job))
        settle(person, job, error ? 'refunded' : 'succeeded')
        return true
      }

      const seconds = 2 + (pick % 9)
      const uploading = jobThat(({ status }) => status === 'uploading')
      switch (action) {
        case 'order':
          return charge('/jobs', textOrder({ seconds, shots: 2, resolution: '1080p' }), 2 * seconds)
        case 'orderPhoto':
          return charge('/jobs', photoOrder(photo.length, { seconds }), 4 * seconds)
        case 'upload':
          if (!uploading) return
          await send(() => user.upload(uploading.id, photo))
          return jobs.set(uploading.id, await user.job(uploading.id))
        case 'spoilUpload':
          if (!uploading) return
          await send(() => user.upload(uploading.id, Buffer.alloc(photo.length)))
          settle(person, uploading, 'refunded')
          return true
        case 'succeed':
          return finish()
        case 'refuse':
          return finish(new UserFacingError('content_blocked', 'Refused.'))
        case 'crash':
          return finish(new Error('The provider broke.'))
        case 'retry': {
          const job = jobThat(
            (one) => one.status === 'refunded' && one.inputs.every((i) => i.complete)
          )
          return job && charge(`/jobs/${job.id}/retry`, {}, job.cost)
        }
        case 'retake': {
          const job = jobThat(({ status, shotPlan }) => status === 'succeeded' && shotPlan)
          return job && charge(`/jobs/${job.id}/shots/1/retake`, {}, 2 * job.shotPlan![1]!.seconds)
        }
        case 'delete': {
          const job = jobThat(() => true)
          if (!job) return
          await send(() => user.call('DELETE', `/jobs/${job.id}`))
          if (isUnfinished(job.status)) wallet.settle(job.id, 'refunded')
          return jobs.delete(job.id)
        }
        case 'buy': {
          const [id, product] = [randomUUID(), PRODUCTS[pick % 4 === 0 ? 0 : 2]!]
          await send(() => user.redeem(product.id, id))
          wallet.add(product.credits)
          return receipts.push({ id, productId: product.id, wallet })
        }
        case 'restore': {
          const receipt = choose(receipts)
          if (!receipt) return
          await send(() => user.redeem(receipt.productId, receipt.id))
          return wallet.join(receipt.wallet)
        }
        case 'timeOut':
          if (pick % 3) return
          await suite.server.sweep(1.1)
          for (const each of people) {
            const late = [...each.jobs.values()].filter(({ status }) => isUnfinished(status))
            late.forEach((job) => settle(each, job, 'refunded'))
          }
          return true
      }
    }

    async function check({ mirror, user, wallet, jobs }: Person) {
      const stage = ({ id, status }: Job) => `${id} ${status.replace('running', 'queued')}`
      const seen = [...(await mirror.poll()).values()]
      expect(seen.map(stage).sort()).toEqual([...jobs.values()].map(stage).sort())
      expect(await user.credits()).toBe(wallet.credits)
    }

    for (const [index, step] of fc
      .sample(stepArbitrary, { seed, numRuns: 200, unbiased: true })
      .entries()) {
      if (index % 50 === 0 || people.length < 2) {
        const user = await suite.newUser()
        people.push({ user, mirror: new Mirror(user), wallet: new ModelWallet(), jobs: new Map() })
      }
      const person = people.at(-1 - (step.who % Math.min(3, people.length)))!
      if (await act(person, step)) happened.add(step.action)
      await check(person)
      expect(await auditBooks(suite.server.services.db)).toEqual([])
    }

    for (const person of people) {
      for (const action of ['upload', 'succeed'] as const) {
        while (await act(person, { action, who: 0, pick: 0, replyLost: false }));
      }
    }
    for (const person of people) {
      await check(person)
      expect([...person.jobs.values()].filter(({ status }) => isUnfinished(status))).toEqual([])
      expect(await new Mirror(person.user).poll()).toEqual(await person.mirror.poll())
    }
    expect(happened).toEqual(new Set(ACTIONS))
  }

  it('keeps every balance equal to the model, and ends every job', () =>
    simulate(Number(process.env.SIMULATION_SEED ?? DATABASES.indexOf(database) + 1)))
})
