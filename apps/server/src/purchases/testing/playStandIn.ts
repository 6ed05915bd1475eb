import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { auth, type androidpublisher_v3 as Play } from '@googleapis/androidpublisher'

type Known = Play.Schema$ProductPurchase | Play.Schema$SubscriptionPurchaseV2 | number

/** The Play Developer API on loopback. `known` maps a path to its record, or to an error status. */
export async function startPlayStandIn(packageName: string) {
  const prefix = `/androidpublisher/v3/applications/${packageName}/purchases/`
  const known = new Map<string, Known>()
  const posted: string[] = []
  const server = createServer(({ method, url = '', headers }, response) => {
    const path = url.replace(prefix, '')
    if (method === 'POST') posted.push(path)
    const record = method === 'POST' ? {} : (known.get(path) ?? 400)
    const answer = headers.authorization === 'Bearer access' ? record : 401
    const failed = typeof answer === 'number'
    response.writeHead(failed ? answer : 200, { 'content-type': 'application/json' })
    response.end(JSON.stringify(failed ? { error: { code: answer, message: 'No' } } : answer))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const client = new auth.OAuth2()
  client.setCredentials({ access_token: 'access' })
  const rootUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`
  return {
    settings: { packageName, rootUrl, auth: client },
    known,
    posted,
    close: () => server.close()
  }
}
