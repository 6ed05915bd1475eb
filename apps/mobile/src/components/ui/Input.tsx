import type { ReactElement, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { cn } from '@/lib/cn'
import { colors } from '@/theme'

interface InputProps extends TextInputProps {
  /** Read out; show the same words beside the field. */
  label: string
  ref?: Ref<TextInput>
}

export function Input({ label, className, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={`${colors.muted}b3`}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        'min-h-12 rounded-[12px] border border-line bg-panel px-4 py-3 text-[16px] text-bright focus:border-accent web:outline-none',
        props.multiline && 'min-h-24',
        className
      )}
      {...props}
    />
  )
}
