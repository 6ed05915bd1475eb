import { boundaryNear, dropPlace, rulerLabels, stepsAside, xAt } from './stripLayout'

const EDGES = [0, 1, 4, 5]

test('a thumb takes the nearest inner boundary, and never an end of the film', () => {
  const at = (seconds: number) => boundaryNear(EDGES, xAt(seconds, 50), 50)
  expect([0, 0.7, 1.3, 2.5, 4.1, 5].map(at)).toEqual([0, 1, 1, 0, 2, 0])
})

test('a long shot can be carried past a short one at either end', () => {
  expect([-0.6, -0.4, 0.4, 0.6].map((moved) => dropPlace(EDGES, 1, moved))).toEqual([0, 1, 1, 2])
})

test('the shots that a lifted one passes step aside by its length', () => {
  expect(stepsAside(EDGES, 0, 2)).toEqual([0, -1, -1])
  expect(stepsAside(EDGES, 1, 0)).toEqual([3, 0, 0])
})

test('the ruler thins its labels as the video grows', () => {
  expect(rulerLabels(5, 280 / 5)).toEqual([0, 1, 2, 3, 4, 5])
  expect(rulerLabels(30, 280 / 30)).toEqual([0, 5, 10, 15, 20, 25, 30])
})
