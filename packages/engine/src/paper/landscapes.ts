import type { Setting } from '@photovideo/domain'

export type Outline = 'hills' | 'flat' | 'waves' | 'peaks' | 'pines' | 'canopy' | 'skyline'

/** Where its outline stands on the page, and how far it rises from there. */
export type Band = [outline: Outline, colour: string, base: number, rise: number]

export interface Landscape {
  /** From far to near. Figures stand on the last but one, and the last frames them. */
  bands: Band[]
  /** Icons that stand at the sides. */
  props: string[]
  /** Where things that float have their waterline. */
  waterline?: number
  /** Replaces the sky of the time of day. */
  backdrop?: [top: string, bottom: string]
}

// prettier-ignore
export const LANDSCAPES: Record<Setting, Landscape> = {
  meadow: {
    bands: [['hills', '#a5d6b0', 58, 9], ['hills', '#82c785', 65, 7], ['hills', '#63b463', 72, 4], ['hills', '#43984f', 94, 4]],
    props: ['deciduous-tree', 'deciduous-tree', 'tulip']
  },
  beach: {
    bands: [['flat', '#2c93c9', 54, 0], ['waves', '#43b3dc', 60, 1], ['waves', '#8edbe8', 67, 1.2], ['hills', '#f5dca3', 73, 2], ['hills', '#e7c384', 94, 3]],
    props: ['palm-tree', 'palm-tree', 'spiral-shell'],
    waterline: 65
  },
  sea: {
    bands: [['flat', '#5bbbe0', 54, 0], ['waves', '#3fa3d4', 62, 1.2], ['waves', '#2c8ac4', 71, 1.8], ['waves', '#1d6ca8', 90, 3]],
    props: [],
    waterline: 80
  },
  lake: {
    bands: [['peaks', '#93b3cf', 55, 17], ['pines', '#4f9477', 57, 7], ['flat', '#6cc3e0', 57, 0], ['hills', '#6ab66a', 75, 3], ['hills', '#43984f', 94, 4]],
    props: ['evergreen-tree', 'deciduous-tree', 'herb'],
    waterline: 68
  },
  forest: {
    bands: [['pines', '#9cc9b4', 56, 18], ['pines', '#65a98c', 64, 20], ['pines', '#3d8868', 72, 20], ['hills', '#5fa860', 73, 3], ['hills', '#2f7448', 94, 4]],
    props: ['evergreen-tree', 'evergreen-tree', 'mushroom']
  },
  jungle: {
    bands: [['canopy', '#94d1a8', 50, 11], ['canopy', '#55b07c', 60, 11], ['canopy', '#2f9060', 70, 9], ['hills', '#69b04f', 73, 3], ['canopy', '#1c6b43', 98, 6]],
    props: ['palm-tree', 'palm-tree', 'hibiscus']
  },
  mountains: {
    bands: [['peaks', '#b3c6e0', 58, 32], ['peaks', '#8098bf', 67, 24], ['pines', '#4c8a78', 72, 8], ['hills', '#69ad6c', 74, 3], ['hills', '#3e8654', 94, 4]],
    props: ['evergreen-tree', 'evergreen-tree', 'rock']
  },
  desert: {
    bands: [['hills', '#f4d3a0', 58, 8], ['hills', '#efbd7c', 66, 8], ['hills', '#e5a560', 73, 4], ['hills', '#cf8748', 94, 5]],
    props: ['cactus', 'cactus', 'rock']
  },
  city: {
    bands: [['skyline', '#aebfd8', 62, 36], ['skyline', '#7f93b8', 68, 32], ['skyline', '#586c94', 73, 24], ['flat', '#6d7385', 73, 0], ['flat', '#484d5e', 92, 0]],
    props: ['deciduous-tree', 'deciduous-tree']
  },
  arctic: {
    bands: [['peaks', '#b5d5ee', 60, 22], ['hills', '#d3e7f6', 66, 6], ['hills', '#f2f8fd', 73, 3], ['hills', '#cfe2f3', 94, 4]],
    props: ['evergreen-tree', 'evergreen-tree', 'ice']
  },
  space: {
    bands: [['hills', '#5d5a80', 66, 6], ['hills', '#8c88ab', 74, 3], ['hills', '#55516f', 94, 4]],
    props: ['rock', 'rock', 'rock'],
    backdrop: ['#070720', '#33206b']
  },
  underwater: {
    bands: [['canopy', '#1f7fb0', 68, 10], ['canopy', '#196a9c', 75, 7], ['hills', '#d9c894', 77, 3], ['hills', '#b5a476', 95, 4]],
    props: ['coral', 'coral', 'spiral-shell'],
    backdrop: ['#4cc6e6', '#14679f']
  }
}
