import { readFile } from 'node:fs/promises'
import { delimiter } from 'node:path'
import { UserFacingError } from '@photovideo/domain'
import { z } from 'zod'
import { parseSettings } from '../commands/environment'
import { verifyTestPurchase, type Verifier, type Verifiers } from './verifier'

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_ROOT_CERTIFICATES: z.string("give the paths of Apple's root certificates"),
    APPLE_ENVIRONMENT: z.enum(['Production', 'Sandbox']).default('Production'),
    APPLE_APP_ID: z.coerce.number().int().positive().optional()
  })
  .refine((env) => env.APPLE_ENVIRONMENT === 'Sandbox' || env.APPLE_APP_ID, {
    path: ['APPLE_APP_ID'],
    message: "production receipts need the app's numeric Apple ID"
  })

const googleSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string("give the path of a service account's JSON key")
})

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() })

async function openApple(env: NodeJS.ProcessEnv): Promise<Verifier> {
  const settings = parseSettings(appleSchema, env)
  const paths = settings.APPLE_ROOT_CERTIFICATES.split(delimiter)
  return (await import('./apple')).appleVerifier({
    bundleId: settings.APPLE_BUNDLE_ID,
    environment: settings.APPLE_ENVIRONMENT,
    appId: settings.APPLE_APP_ID,
    rootCertificates: await Promise.all(paths.map((path) => readFile(path)))
  })
}

async function openGoogle(env: NodeJS.ProcessEnv): Promise<Verifier> {
  const settings = parseSettings(googleSchema, env)
  const keyFile = await readFile(settings.GOOGLE_SERVICE_ACCOUNT_FILE, 'utf8')
  const account = parseSettings(serviceAccountSchema, JSON.parse(keyFile))
  const { auth } = await import('@googleapis/androidpublisher')
  return (await import('./google')).googleVerifier({
    packageName: settings.GOOGLE_PACKAGE_NAME,
    auth: new auth.JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher'
    })
  })
}

export async function openVerifiers(
  env: NodeJS.ProcessEnv,
  { testPurchases }: { testPurchases: boolean }
): Promise<Verifiers> {
  if ((env.APPLE_BUNDLE_ID || env.GOOGLE_PACKAGE_NAME) && !env.DATABASE_URL) {
    throw new UserFacingError(
      'invalid_setting',
      'Real receipts need DATABASE_URL: the embedded database does not survive a power cut.'
    )
  }
  return {
    test: testPurchases ? verifyTestPurchase : undefined,
    apple: env.APPLE_BUNDLE_ID ? await openApple(env) : undefined,
    google: env.GOOGLE_PACKAGE_NAME ? await openGoogle(env) : undefined
  }
}
