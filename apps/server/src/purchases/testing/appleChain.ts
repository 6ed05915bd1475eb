import { execFileSync } from 'node:child_process'
import { sign, X509Certificate } from 'node:crypto'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Three certificates shaped like Apple's, with the marker extensions that its verifier wants. */
export function makeAppleChain() {
  const cwd = mkdtempSync(join(tmpdir(), 'photovideo-chain-'))
  function certify(name: string, issuer: string | null, marker: string | null) {
    const command = [
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=${name}`,
      `-keyout ${name}.key -out ${name}.pem`,
      issuer && `-CA ${issuer}.pem -CAkey ${issuer}.key`,
      marker && `-addext ${marker}=DER:0500`
    ]
    execFileSync('openssl', command.filter(Boolean).join(' ').split(' '), { cwd, stdio: 'pipe' })
    return new X509Certificate(readFileSync(join(cwd, `${name}.pem`))).raw
  }
  const root = certify('root', null, null)
  const intermediate = certify('intermediate', 'root', '1.2.840.113635.100.6.2.1')
  const leaf = certify('leaf', 'intermediate', '1.2.840.113635.100.6.11.1')
  const key = readFileSync(join(cwd, 'leaf.key'))
  rmSync(cwd, { recursive: true })

  const x5c = [leaf, intermediate, root].map((certificate) => certificate.toString('base64'))
  return {
    root,
    sign(payload: object) {
      const signed = [{ alg: 'ES256', x5c }, payload].map(encodePart).join('.')
      const signature = sign('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' })
      return `${signed}.${signature.toString('base64url')}`
    }
  }
}

export function encodePart(part: object) {
  return Buffer.from(JSON.stringify(part)).toString('base64url')
}
