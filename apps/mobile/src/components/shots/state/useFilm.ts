import {
  effectivePrompt,
  shotStage,
  type Model,
  type Shot,
  type ShotSetting
} from '@photovideo/domain'
import { useMemo } from 'react'
import { makeFilm, type Film } from '../model/film'
import type { LocatedPhoto } from './useShotPhoto'

export interface FilmSetting extends ShotSetting {
  model: Model
  photo: LocatedPhoto | null
}

export function useFilm(plan: readonly Shot[], setting: FilmSetting): Film {
  return useMemo(() => {
    const graded = setting.model.kind === 'builtIn'
    return makeFilm(plan, effectivePrompt(setting.order), shotStage(setting), graded)
  }, [plan, setting])
}
