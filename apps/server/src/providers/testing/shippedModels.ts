import { readModelsFile } from '../modelsFile/readModelsFile'
import { shippedModelNames } from '../modelsFile/shippedModels'
import { Fixtures } from './fixtures'

export function shippedModels() {
  const fixtures = new Fixtures()
  const models = shippedModelNames().map((use) => ({ use }))
  const providers = [{ id: 'gpu', protocol: 'comfyui', url: 'http://127.0.0.1:1', models }]
  try {
    return readModelsFile(fixtures.write(JSON.stringify({ providers })))[0]!.models
  } finally {
    fixtures.remove()
  }
}
