import { expiryOf } from './expiry'

const NOW = new Date('2027-01-10T12:00:00Z')

test.each([
  ['2027-02-01T12:00:00Z', { state: 'kept' }],
  ['2027-01-17T12:00:00Z', { state: 'soon', label: '7 days left' }],
  ['2027-01-12T11:00:00Z', { state: 'soon', label: '1 day left' }],
  ['2027-01-10T12:00:01Z', { state: 'soon', label: 'Last day' }],
  ['2027-01-10T12:00:00Z', { state: 'expired' }],
  [null, { state: 'kept' }]
])('a result that expires at %s is %j', (expiresAt, expected) => {
  expect(expiryOf({ expiresAt }, NOW)).toEqual(expected)
})
