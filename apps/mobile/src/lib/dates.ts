// Made once: building a formatter costs far more than using one, and lists call these for every row.
const DAY = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' })
const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' })
const MOMENT = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit'
})

export function formatDay(iso: string): string {
  return DAY.format(new Date(iso))
}

export function formatDate(iso: string): string {
  return DATE.format(new Date(iso))
}

export function formatMoment(iso: string): string {
  return MOMENT.format(new Date(iso))
}
