import { UserFacingError, tooManyMessage, type InputSlot, type Mode } from '@photovideo/domain'
import * as ImagePicker from 'expo-image-picker'
import { showDialog, showPermissionGuidance } from './dialogs'
import { withInput } from '@/lib/draft'
import { createStore } from '@/lib/createStore'
import { changeDraft, drafts } from './drafts'
import { importAsset } from './importAsset'
import { discardTemporaryFile } from './keptFiles'

const MOST_FAULTS_SHOWN = 3

/** The slots whose picked files are still being checked and copied. */
export const importing = createStore<{ mode: Mode; slot: InputSlot }[]>([])

async function launchPicker(slot: InputSlot): Promise<ImagePicker.ImagePickerAsset[]> {
  // The picker checks no permission itself.
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    void showPermissionGuidance(
      'Allow access to your photos',
      'Photo access is turned off. Open Settings, allow Photos for this app, then come back and pick again.'
    )
    return []
  }
  // These options ask for the original file. A `selectionLimit` would drop the excess silently.
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: slot.kind === 'video' ? 'videos' : 'images',
    allowsMultipleSelection: slot.max > 1,
    orderedSelection: true,
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true
  })
  return assets ?? []
}

function isFull(mode: Mode, slot: InputSlot): boolean {
  const held = drafts[mode].get().inputs.filter(({ role }) => role === slot.role)
  return slot.max > 1 && held.length >= slot.max
}

function report(slot: InputSlot, faults: string[], leftOut: number): void {
  const lines = faults.slice(0, MOST_FAULTS_SHOWN)
  if (faults.length > lines.length)
    lines.push(`${faults.length - lines.length} more can't be used.`)
  if (leftOut > 0)
    lines.unshift(`The last ${leftOut > 1 ? `${leftOut} were` : 'one was'} left out.`)
  if (lines.length === 0) return
  const title = leftOut > 0 ? tooManyMessage(slot) : "That file can't be used"
  void showDialog({ title, message: lines.join('\n\n') })
}

async function addAssets(
  mode: Mode,
  slot: InputSlot,
  assets: ImagePicker.ImagePickerAsset[]
): Promise<void> {
  const faults: string[] = []
  let leftOut = 0
  // One at a time: each conversion holds a whole decoded picture in memory.
  for (const asset of assets) {
    try {
      if (isFull(mode, slot)) {
        leftOut++
        continue
      }
      const input = await importAsset(asset, slot)
      changeDraft(mode, (draft) => withInput(draft, slot, input))
    } catch (error) {
      const cause =
        error instanceof UserFacingError
          ? error.message
          : 'It could not be copied. Check that this device has free space.'
      faults.push(asset.fileName ? `${asset.fileName}: ${cause}` : cause)
    } finally {
      discardTemporaryFile(asset.uri)
    }
  }
  report(slot, faults, leftOut)
}

/** Lets the user fill a slot of a mode's draft, and explains whatever it cannot take. */
export async function pickInputs(mode: Mode, slot: InputSlot): Promise<void> {
  const assets = await launchPicker(slot).catch(() => {
    report(
      slot,
      [`It is not a ${slot.kind === 'video' ? 'video' : 'picture'} that this device can open.`],
      0
    )
    return []
  })
  if (assets.length === 0) return
  const task = { mode, slot }
  importing.set((tasks) => [...tasks, task])
  await addAssets(mode, slot, assets).finally(() =>
    importing.set((tasks) => tasks.filter((other) => other !== task))
  )
}
