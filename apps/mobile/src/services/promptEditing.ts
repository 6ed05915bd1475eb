import { NetworkError } from '@photovideo/client'
import { PRESETS, enhancePrompt, type Mode } from '@photovideo/domain'
import { onlineManager } from '@tanstack/react-query'
import * as Clipboard from 'expo-clipboard'
import { api } from './api'
import { showDialog, showError } from './dialogs'
import { changeDraft, drafts } from './drafts'

/** An enhanced prompt becomes the user's own words once they edit it. */
export function writePrompt(mode: Mode, prompt: string): void {
  changeDraft(mode, { prompt, beforeEnhance: null, beforePreset: null })
}

/** Words that the user typed stay one Undo away, however many presets they try. */
export function applyPreset(mode: Mode, prompt: string): void {
  changeDraft(mode, (draft) => {
    const own = draft.beforeEnhance ?? draft.prompt
    const isTyped = own.trim() !== '' && !PRESETS[mode].some((preset) => preset.prompt === own)
    return {
      ...draft,
      prompt,
      beforeEnhance: null,
      beforePreset: isTyped ? own : draft.beforePreset
    }
  })
}

export function undoPrompt(mode: Mode): void {
  const { beforeEnhance, beforePreset } = drafts[mode].get()
  if (beforeEnhance !== null) changeDraft(mode, { prompt: beforeEnhance, beforeEnhance: null })
  else if (beforePreset !== null) writePrompt(mode, beforePreset)
}

/** The server may have a language model for this; without the server, its built-in rules run here. */
async function enhanced(prompt: string, mode: Mode): Promise<string> {
  if (!onlineManager.isOnline()) return enhancePrompt(prompt, mode)
  return api.prompts.enhance({ prompt, mode }).catch((error: unknown) => {
    if (error instanceof NetworkError) return enhancePrompt(prompt, mode)
    throw error
  })
}

export async function enhanceDraft(mode: Mode): Promise<void> {
  const original = drafts[mode].get().prompt
  try {
    const prompt = await enhanced(original, mode)
    // Words typed in the meantime win.
    if (drafts[mode].get().prompt === original)
      changeDraft(mode, { prompt, beforeEnhance: original })
  } catch (error) {
    void showError("The prompt wasn't enhanced", error)
  }
}

export async function pastePrompt(mode: Mode): Promise<void> {
  const pasted = await Clipboard.getStringAsync().catch(() => '')
  if (pasted.trim() === '') {
    return void showDialog({
      title: 'Nothing to paste',
      message: 'Copy some text first, and allow pasting if you are asked.'
    })
  }
  writePrompt(mode, [drafts[mode].get().prompt.trimEnd(), pasted].filter(Boolean).join(' '))
}

export function copyPrompt(mode: Mode): Promise<boolean> {
  return Clipboard.setStringAsync(drafts[mode].get().prompt)
}
