import { randomUUID } from 'node:crypto'
import { afterAll, describe, expect, it } from 'vitest'
import { DATABASES } from '../testing/testDatabases'
import { photoOrder, type TestUser } from '../testing/TestUser'
import { useScriptedServer } from '../testing/useScriptedServer'
import { DAY } from '../time'
import { appleVerifier } from './apple'
import { googleVerifier } from './google'
import { openVerifiers } from './openVerifiers'
import { encodePart, makeAppleChain } from './testing/appleChain'
import { startPlayStandIn } from './testing/playStandIn'

const APP = 'app.photovideo.test'
const [apple, forger] = [makeAppleChain(), makeAppleChain()]
const play = await startPlayStandIn(APP)
afterAll(() => void play.close())

const verifiers = {
  apple: appleVerifier({ bundleId: APP, rootCertificates: [apple.root], environment: 'Sandbox' }),
  google: googleVerifier(play.settings)
}

const inDays = (days: number) => new Date(Date.now() + days * DAY)

function transaction(changes: object = {}) {
  const transactionId = randomUUID()
  const fixed = { bundleId: APP, environment: 'Sandbox', signedDate: Date.now() }
  return {
    ...fixed,
    transactionId,
    originalTransactionId: transactionId,
    productId: 'credits.100',
    ...changes
  }
}

/** The client's own claims are false throughout: only the receipt may count. */
const redeemApple = (user: TestUser, receipt: string) =>
  user.redeem('credits.2000', randomUUID(), 'apple', receipt)
const redeemGoogle = (user: TestUser, productId: string, token: string) =>
  user.redeem(productId, randomUUID(), 'google', token)

describe.each(DATABASES)('purchases on the %s database', (database) => {
  const suite = useScriptedServer({ database, verifiers })
  const { newUser } = suite

  describe('test receipts', () => {
    it('grant once for each transaction, however many send it at once', async () => {
      const users = [await newUser(), await newUser(), await newUser()]
      const id = randomUUID()
      await Promise.all([...users, ...users].map((user) => user.redeem('credits.100', id)))
      expect(await Promise.all(users.map((user) => user.credits()))).toEqual([140, 140, 140])
      expect((await users[0]!.redeem('credits.2000', id)).body.code).toBe('invalid_receipt')
      expect((await users[0]!.redeem('credits.100', 'guessable')).status).toBe(422)
      expect((await users[0]!.redeem('credits.1')).status).toBe(422)
    })

    it('unlock 4K with a plan and not with a pack, and a renewal adds a period', async () => {
      const user = await newUser()
      await user.redeem('credits.500')
      expect((await user.tryOrder(photoOrder(1, { resolution: '4K' }))).status).toBe(403)
      await user.redeem('plan.weekly')
      const { wallet } = (await user.redeem('plan.weekly')).body
      expect(wallet).toMatchObject({ plan: 'weekly', credits: 1140, acceptsTestPurchases: true })
      expect((Date.parse(wallet.planExpiresAt!) - Date.now()) / DAY).toBeCloseTo(14, 1)
      expect((await user.tryOrder(photoOrder(1, { resolution: '4K' }))).status).toBe(201)
    })
  })

  describe('Restore', () => {
    it('brings purchases and holds along, but no second set of starter credits', async () => {
      const [old, fresh] = [await newUser(), await newUser()]
      const [plan, pack] = [randomUUID(), randomUUID()]
      await old.redeem('plan.weekly', plan)
      await fresh.redeem('credits.100', pack)
      const held = await fresh.order(photoOrder(1))

      const { wallet } = (await fresh.redeem('plan.weekly', plan)).body
      expect(wallet).toMatchObject({ plan: 'weekly', credits: 40 + 300 + 100 - 20 })
      await Promise.all([old.redeem('credits.100', pack), fresh.redeem('plan.weekly', plan)])
      await fresh.call('DELETE', `/jobs/${held.id}`)
      expect([await old.credits(), await fresh.credits()]).toEqual([440, 440])
      expect((await old.wallet()).planExpiresAt).toBe(wallet.planExpiresAt)
    })

    it('does not take back starter credits that were spent already', async () => {
      const [old, fresh] = [await newUser(), await newUser()]
      const id = randomUUID()
      await old.redeem('credits.100', id)
      await suite.finishedVideo(fresh)
      expect((await fresh.redeem('credits.100', id)).body.wallet.credits).toBe(140)
    })

    it('does not let starter credits in through the refund of a hold', async () => {
      const [old, fresh] = [await newUser(), await newUser()]
      const id = randomUUID()
      await old.redeem('credits.100', id)
      await suite.server.grant(old.id, { credits: -135 })
      const held = await fresh.order(photoOrder(1))
      expect((await fresh.redeem('credits.100', id)).body.wallet.credits).toBe(0)
      await fresh.call('DELETE', `/jobs/${held.id}`)
      expect(await fresh.credits()).toBe(5)
    })

    it('joins two installs that restore each other at once', async () => {
      const [one, two] = [await newUser(), await newUser()]
      const [first, second] = [randomUUID(), randomUUID()]
      await Promise.all([one.redeem('credits.100', first), two.redeem('credits.500', second)])
      await Promise.all([
        one.redeem('credits.500', second),
        two.redeem('credits.100', first),
        ...[one, two].map((user) => user.order(photoOrder(1)))
      ])
      expect([await one.credits(), await two.credits()]).toEqual([600, 600])
    })
  })

  describe("Apple's receipts", () => {
    it('give the product and expiry that Apple signed, and a renewal finds its wallet', async () => {
      const [old, fresh] = [await newUser(), await newUser()]
      const [ends, renewedTo] = [inDays(3), inDays(10)]
      const first = transaction({ productId: 'plan.weekly', expiresDate: +ends })
      await redeemApple(old, apple.sign(first))
      const replayed = await redeemApple(old, apple.sign(first))
      expect(replayed.body.wallet).toMatchObject({
        credits: 340,
        planExpiresAt: ends.toISOString()
      })

      const renewal = { ...first, transactionId: randomUUID(), expiresDate: +renewedTo }
      await redeemApple(fresh, apple.sign(renewal))
      await redeemApple(fresh, apple.sign(first))
      expect(await old.wallet()).toMatchObject({
        credits: 640,
        planExpiresAt: renewedTo.toISOString()
      })
    })

    it('grant nothing when forged, altered, refunded or meant for another app', async () => {
      const user = await newUser()
      const [header, , signature] = apple.sign(transaction()).split('.')
      const richer = encodePart(transaction({ productId: 'credits.2000' }))
      const receipts = [
        'nonsense',
        forger.sign(transaction()),
        `${header}.${richer}.${signature}`,
        `${encodePart({ alg: 'none' })}.${encodePart(transaction({ environment: 'Xcode' }))}.`,
        apple.sign(transaction({ bundleId: 'another.app' })),
        apple.sign(transaction({ environment: 'LocalTesting' })),
        apple.sign(transaction({ revocationDate: Date.now() })),
        apple.sign(transaction({ productId: 'plan.yearly' }))
      ]
      for (const receipt of receipts) {
        expect((await redeemApple(user, receipt)).body.code).toBe('invalid_receipt')
      }
      expect(await user.wallet()).toMatchObject({ credits: 40, plan: 'none' })
    })
  })

  describe("Google's receipts", () => {
    it('grant a pack once, and consume it', async () => {
      const [user, token] = [await newUser(), randomUUID()]
      const path = `products/credits.100/tokens/${token}`
      play.known.set(path, { purchaseState: 0, consumptionState: 0, orderId: `GPA.${token}` })
      await redeemGoogle(user, 'credits.100', token)
      expect((await redeemGoogle(user, 'credits.100', token)).body.wallet.credits).toBe(140)
      expect(play.posted).toContain(`${path}:consume`)
      expect((await redeemGoogle(user, 'credits.2000', token)).body.code).toBe('invalid_receipt')
    })

    it("take a plan's product and expiry from Google, and grant each renewal", async () => {
      const [user, token, expiryTime] = [await newUser(), randomUUID(), inDays(2).toISOString()]
      for (const order of [token, `${token}..0`, `${token}..0`]) {
        play.known.set(`subscriptionsv2/tokens/${token}`, {
          subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
          acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
          lineItems: [{ productId: 'plan.weekly', expiryTime, latestSuccessfulOrderId: order }]
        })
        await redeemGoogle(user, 'plan.yearly', token)
      }
      expect(await user.wallet()).toMatchObject({
        credits: 640,
        plan: 'weekly',
        planExpiresAt: expiryTime
      })
      expect(play.posted).toContain(`subscriptions/plan.weekly/tokens/${token}:acknowledge`)
    })

    it.each([
      [{ purchaseState: 1 }, 422],
      [{ purchaseState: 2 }, 503],
      [410, 422],
      [401, 503],
      [500, 503]
    ])('grant nothing when Google answers %j', async (answer, status) => {
      const [user, token] = [await newUser(), randomUUID()]
      play.known.set(`products/credits.100/tokens/${token}`, answer)
      expect((await redeemGoogle(user, 'credits.100', token)).status).toBe(status)
      expect(await user.credits()).toBe(40)
    })
  })
})

describe('store settings', () => {
  const open = (env: NodeJS.ProcessEnv) => openVerifiers(env, { testPurchases: false })
  const APPLE = { DATABASE_URL: 'set', APPLE_BUNDLE_ID: APP, APPLE_ROOT_CERTIFICATES: 'root.cer' }

  it('accept no store by default', async () => {
    expect(Object.values(await open({})).filter(Boolean)).toEqual([])
  })

  it.each([
    [{ GOOGLE_PACKAGE_NAME: APP }, /need DATABASE_URL/],
    [{ ...APPLE, APPLE_ENVIRONMENT: 'Xcode' }, /^APPLE_ENVIRONMENT/],
    [APPLE, /^APPLE_APP_ID/]
  ])('refuse %j', async (env, message) => {
    await expect(open(env)).rejects.toThrow(message)
  })
})
