import type { z } from 'zod'

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number, with no quotes or unit',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a group of settings',
  record: 'a group of settings'
}

/** Finishes a sentence that starts with the setting's name. It never quotes the value. */
export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  switch (issue.code) {
    case 'invalid_type': {
      const wanted = TYPE_NAMES[issue.expected] ?? issue.expected
      return issue.input == null ? `is missing. Give ${wanted}.` : `must be ${wanted}.`
    }
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}.`
    case 'too_small':
      if (issue.origin === 'array' || issue.origin === 'string') return 'is empty. Fill it in.'
      return `must be ${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}.`
    case 'too_big':
      return `must be at most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}.`
    case 'unrecognized_keys': {
      const known = Object.keys((issue.inst as z.ZodObject).shape)
      return `is not a setting. The settings here are: ${known.join(', ')}.`
    }
    default:
      return undefined
  }
}
