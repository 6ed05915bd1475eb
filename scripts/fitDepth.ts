// Fits the head that turns DINOv2's patch features into nearness, by ridge regression.
// Usage: npm run fit-depth -- FOLDER, which holds pairs of NAME.jpg and NAME.depth.png (light is near).
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { CholeskyDecomposition, Matrix } from 'ml-matrix'
import sharp, { type Sharp } from 'sharp'
import { DINO, PATCH } from '../packages/engine/src/depth/depthModels'
import { dinoFeatureGraph, FEATURES } from '../packages/engine/src/depth/dinoGraph'
import { openNetwork } from '../packages/engine/src/depth/network'
import { networkSize } from '../packages/engine/src/depth/networkSize'
import { openGraph } from '../packages/engine/src/depth/onnxGraph'
import { obtainWeights } from '../packages/engine/src/depth/weights'
import { readPixels, toSharp } from '../packages/engine/src/planes/pixels'

const HEAD = new URL('../packages/engine/src/depth/dinoHead.json', import.meta.url)
const SUFFIX = '.depth.png'
const CROPS = 12
const RIDGE = 20_000
const FOLDS = 5
/** The row is scaled up, so that the ridge holds it back less than a single feature. */
const ROW_SCALE = 8
const UNKNOWNS = FEATURES + 1
/** A sample is a patch's features, its row and, last, its target. */
const COLUMNS = UNKNOWNS + 1

const folder = process.argv[2]
if (!folder) throw new Error('Name the folder of pictures and depth maps.')

const backbone = await openNetwork(dinoFeatureGraph(await readFile(await obtainWeights(DINO, {}))))
const { InferenceSession, Tensor } = await import('onnxruntime-node')
const graph = openGraph()
const transposed = graph.apply('Transpose', [graph.input], { perm: [0, 1, 3, 2] })
const multiplier = await InferenceSession.create(
  graph.finish(graph.apply('MatMul', [transposed, graph.input]))
)

/** An evenly spread sequence for each irrational step, so that every run fits the same head. */
const spread = (index: number, prime: number): number => (index * Math.sqrt(prime)) % 1

async function cropOf(path: string, index: number): Promise<Sharp> {
  const whole = await sharp(path).metadata()
  const [across, down] = [2, 3].map((prime) => 1 - 0.45 * spread(index, prime)) as [number, number]
  const width = Math.round(whole.width * across)
  const height = Math.round(whole.height * down)
  const left = Math.floor((whole.width - width) * spread(index, 5))
  const top = Math.floor((whole.height - height) * spread(index, 7))
  return sharp(path)
    .extract({ left, top, width, height })
    .flop(index % 2 === 1)
}

/** Every column has the crop's mean taken out, as the network's map is relative too. */
async function samplesOf(stem: string, index: number): Promise<Float32Array> {
  const crop = await readPixels(await cropOf(`${stem}.jpg`, index))
  const size = networkSize(crop, DINO.patches)
  const fit = { ...size, fit: 'fill' } as const
  const picture = toSharp(crop).resize(fit)
  const features = (await backbone.run(await readPixels(picture))).data
  const depth = await (await cropOf(stem + SUFFIX, index)).resize(fit).greyscale().raw().toBuffer()
  const [columns, rows] = [size.width / PATCH, size.height / PATCH]
  const count = columns * rows
  const samples = new Float32Array(count * COLUMNS)
  for (let patch = 0; patch < count; patch++) {
    samples.set(features.subarray(patch * FEATURES, (patch + 1) * FEATURES), patch * COLUMNS)
    samples[patch * COLUMNS + FEATURES] = (ROW_SCALE * Math.floor(patch / columns)) / (rows - 1)
  }
  depth.forEach((nearness, pixel) => {
    const row = Math.floor(pixel / size.width / PATCH)
    const patch = row * columns + Math.floor((pixel % size.width) / PATCH)
    samples[patch * COLUMNS + UNKNOWNS]! += nearness / PATCH ** 2
  })
  const means = new Float64Array(COLUMNS)
  samples.forEach((value, i) => (means[i % COLUMNS]! += value / count))
  const centred = samples.map((value, i) => value - means[i % COLUMNS]!)
  const isTarget = (i: number): boolean => i % COLUMNS === UNKNOWNS
  const squares = centred.reduce((sum, value, i) => (isTarget(i) ? sum + value ** 2 : sum), 0)
  const deviation = Math.sqrt(squares / count) + 10
  return centred.map((value, i) => (isTarget(i) ? value / deviation : value))
}

/** The sums of products of every pair of columns: all that a regression needs of a picture. */
async function productsOf(stem: string): Promise<Matrix> {
  const sums = new Float64Array(COLUMNS ** 2)
  for (let index = 0; index < CROPS; index++) {
    const samples = await samplesOf(stem, index)
    const tensor = new Tensor(samples, [1, 1, samples.length / COLUMNS, COLUMNS])
    const [products] = Object.values(await multiplier.run({ [graph.input]: tensor }))
    ;(products!.data as Float32Array).forEach((value, i) => (sums[i]! += value))
  }
  return Matrix.from1DArray(COLUMNS, COLUMNS, sums)
}

const amongFeatures = (sums: Matrix): Matrix => sums.subMatrix(0, FEATURES, 0, FEATURES)
const withTarget = (sums: Matrix): Matrix => sums.subMatrix(0, FEATURES, UNKNOWNS, UNKNOWNS)

function solve(pictures: Matrix[]): Matrix {
  const sums = pictures.reduce((total, next) => total.add(next), Matrix.zeros(COLUMNS, COLUMNS))
  const system = amongFeatures(sums).add(Matrix.eye(UNKNOWNS, UNKNOWNS, RIDGE))
  return new CholeskyDecomposition(system).solve(withTarget(sums))
}

function correlation(weights: Matrix, sums: Matrix): number {
  const predicted = weights.dot(amongFeatures(sums).mmul(weights))
  return weights.dot(withTarget(sums)) / Math.sqrt(predicted * sums.get(UNKNOWNS, UNKNOWNS))
}

const pictures: Matrix[] = []
for (const file of (await readdir(folder)).filter((name) => name.endsWith(SUFFIX)).sort()) {
  console.log(file)
  pictures.push(await productsOf(join(folder, file.slice(0, -SUFFIX.length))))
}
if (pictures.length < FOLDS) throw new Error(`${folder} needs at least ${FOLDS} pairs.`)

let total = 0
for (let fold = 0; fold < FOLDS; fold++) {
  const weights = solve(pictures.filter((_, index) => index % FOLDS !== fold))
  const leftOut = pictures.filter((_, index) => index % FOLDS === fold)
  for (const sums of leftOut) total += correlation(weights, sums)
}
console.log(`Correlation on pictures left out of the fit: ${(total / pictures.length).toFixed(3)}`)

const weights = solve(pictures).to1DArray()
const rounded = (value: number): number => Number(value.toPrecision(5))
const { credit } = JSON.parse(await readFile(HEAD, 'utf8')) as { credit: string }
const head = {
  credit,
  row: rounded(weights[FEATURES]! * ROW_SCALE),
  features: weights.slice(0, FEATURES).map(rounded)
}
await writeFile(HEAD, `${JSON.stringify(head)}\n`)
