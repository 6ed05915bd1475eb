import { describeProgress, nameShots } from './describe'

test.each([
  ['queued', [0, 0, 0], '3 shots'],
  ['running', [100, 100, 40, 0, 0], 'Shot 3 of 5'],
  ['running', [100, 100], 'Joining 2 shots'],
  ['refunded', [100, 100, 40], '2 of 3 shots finished. Retry reuses them.'],
  ['refunded', [10, 0], '2 shots']
] as const)('a %s job at %j reads "%s"', (status, progress, line) => {
  expect(describeProgress({ status, shotProgress: [...progress] })).toBe(line)
})

test('names shots as people count them', () => {
  expect([nameShots([1]), nameShots([1, 2, 3])]).toEqual(['shot 2', 'shots 2, 3 and 4'])
})
