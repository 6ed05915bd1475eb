import type { Tag } from '@photovideo/domain'

export const TAG_LABELS: Record<Tag, string> = {
  subject: 'Subject',
  background: 'Background',
  style: 'Style'
}
