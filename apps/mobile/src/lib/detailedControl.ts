import { Platform, type ViewProps } from 'react-native'

/**
 * Names a control that shows more text than its name. Phones read the name and then the hint. The
 * web has no hints, and a label there would hide the rest, so the control is read by its content.
 */
export function detailedControl(
  name: string,
  hint?: string
): Pick<ViewProps, 'aria-label' | 'accessibilityHint' | 'testID'> {
  return Platform.OS === 'web' ? { testID: name } : { 'aria-label': name, accessibilityHint: hint }
}
