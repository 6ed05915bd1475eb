// One import for each icon: the package's barrel would add 2.5 MB to the bundle.
import Activity from 'lucide-react-native/icons/activity'
import Aperture from 'lucide-react-native/icons/aperture'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Bell from 'lucide-react-native/icons/bell'
import Blend from 'lucide-react-native/icons/blend'
import Box from 'lucide-react-native/icons/box'
import Calendar from 'lucide-react-native/icons/calendar'
import Camera from 'lucide-react-native/icons/camera'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Clock from 'lucide-react-native/icons/clock'
import Coins from 'lucide-react-native/icons/coins'
import Contrast from 'lucide-react-native/icons/contrast'
import Copy from 'lucide-react-native/icons/copy'
import CopyPlus from 'lucide-react-native/icons/copy-plus'
import Cpu from 'lucide-react-native/icons/cpu'
import Crop from 'lucide-react-native/icons/crop'
import Crown from 'lucide-react-native/icons/crown'
import Download from 'lucide-react-native/icons/download'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eraser from 'lucide-react-native/icons/eraser'
import Film from 'lucide-react-native/icons/film'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Hourglass from 'lucide-react-native/icons/hourglass'
import House from 'lucide-react-native/icons/house'
import Image from 'lucide-react-native/icons/image'
import ImagePlay from 'lucide-react-native/icons/image-play'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Images from 'lucide-react-native/icons/images'
import Info from 'lucide-react-native/icons/info'
import Layers from 'lucide-react-native/icons/layers'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Link from 'lucide-react-native/icons/link'
import Lock from 'lucide-react-native/icons/lock'
import Maximize2 from 'lucide-react-native/icons/maximize-2'
import Minus from 'lucide-react-native/icons/minus'
import Monitor from 'lucide-react-native/icons/monitor'
import Move from 'lucide-react-native/icons/move'
import Music from 'lucide-react-native/icons/music'
import Palette from 'lucide-react-native/icons/palette'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import Redo2 from 'lucide-react-native/icons/redo-2'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Scissors from 'lucide-react-native/icons/scissors'
import Settings from 'lucide-react-native/icons/settings'
import Share from 'lucide-react-native/icons/share'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Sparkles from 'lucide-react-native/icons/sparkles'
import StepForward from 'lucide-react-native/icons/step-forward'
import Trash2 from 'lucide-react-native/icons/trash-2'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import Type from 'lucide-react-native/icons/type'
import Undo2 from 'lucide-react-native/icons/undo-2'
import Upload from 'lucide-react-native/icons/upload'
import Video from 'lucide-react-native/icons/video'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import Zap from 'lucide-react-native/icons/zap'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'

export const ICONS = {
  activity: Activity,
  aperture: Aperture,
  'arrow-down': ArrowDown,
  'arrow-left': ArrowLeft,
  'arrow-left-right': ArrowLeftRight,
  'arrow-right': ArrowRight,
  'arrow-up': ArrowUp,
  bell: Bell,
  blend: Blend,
  box: Box,
  calendar: Calendar,
  camera: Camera,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-dot': CircleDot,
  clapperboard: Clapperboard,
  'clipboard-paste': ClipboardPaste,
  clock: Clock,
  coins: Coins,
  contrast: Contrast,
  copy: Copy,
  'copy-plus': CopyPlus,
  cpu: Cpu,
  crop: Crop,
  crown: Crown,
  download: Download,
  ellipsis: Ellipsis,
  eraser: Eraser,
  film: Film,
  'flask-conical': FlaskConical,
  hourglass: Hourglass,
  house: House,
  image: Image,
  'image-play': ImagePlay,
  'image-plus': ImagePlus,
  images: Images,
  info: Info,
  layers: Layers,
  'layout-grid': LayoutGrid,
  link: Link,
  lock: Lock,
  'maximize-2': Maximize2,
  minus: Minus,
  monitor: Monitor,
  move: Move,
  music: Music,
  palette: Palette,
  pause: Pause,
  pencil: Pencil,
  'person-standing': PersonStanding,
  play: Play,
  plus: Plus,
  'redo-2': Redo2,
  'refresh-cw': RefreshCw,
  'rotate-ccw': RotateCcw,
  'rotate-cw': RotateCw,
  scissors: Scissors,
  settings: Settings,
  share: Share,
  'shield-check': ShieldCheck,
  'skip-back': SkipBack,
  'skip-forward': SkipForward,
  'sliders-horizontal': SlidersHorizontal,
  sparkles: Sparkles,
  'step-forward': StepForward,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  type: Type,
  'undo-2': Undo2,
  upload: Upload,
  video: Video,
  'volume-2': Volume2,
  'volume-x': VolumeX,
  'wand-sparkles': WandSparkles,
  'wifi-off': WifiOff,
  x: X,
  zap: Zap,
  'zoom-in': ZoomIn,
  'zoom-out': ZoomOut
} as const

export type IconName = keyof typeof ICONS
