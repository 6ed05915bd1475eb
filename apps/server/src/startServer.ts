import type { AddressInfo } from 'node:net'
import { buildApi, type ApiOptions } from './http/buildApi'
import { openServices, type OnClose, type ServiceOptions, type Services } from './services'
import { startSweeper } from './worker/sweep'
import type { Render } from './worker/runJob'
import { startJobWorker } from './worker/startJobWorker'

export interface ServerOptions extends ServiceOptions {
  /** Absent in a process that only works. */
  api?: ApiOptions & { host: string; port: number }
  /** Absent in a process that only answers requests. */
  render?: Render
}

export interface RunningServer {
  services: Services
  port: number | null
  close(): Promise<void>
}

/** Starts one process's share of the backend. It closes the studio with itself. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const closers: (() => Promise<unknown>)[] = [() => options.studio.close()]
  const onClose: OnClose = (closer) => closers.push(closer)
  async function close(): Promise<void> {
    for (const closer of closers.splice(0).reverse()) {
      await closer().catch((err) => options.log.error({ err }, 'Closing failed.'))
    }
  }

  try {
    const services = await openServices(options, onClose)
    let port: number | null = null
    if (options.api) {
      const api = await buildApi(services, options.api)
      onClose(() => api.close())
      await api.listen({ host: options.api.host, port: options.api.port })
      port = (api.server.address() as AddressInfo).port
    }
    if (options.render) onClose(await startJobWorker(services, options.render))
    onClose(startSweeper(services))
    return { services, port, close }
  } catch (error) {
    await close()
    throw error
  }
}
