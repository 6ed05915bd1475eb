import { storeBytes } from './cells'

function weighedRow(at: usize): v128 {
  const sides = i16x8.add(v128.load8x8_u(at - 1), v128.load8x8_u(at + 1))
  return i16x8.add(sides, i16x8.shl(v128.load8x8_u(at), 1))
}

/** Moves a packed 4:2:0 frame's luma away from its 3×3 blur, by `amount` of the difference. */
export function sharpenFrame(from: usize, to: usize, width: i32, height: i32, amount: f32): void {
  const gain = i16x8.splat(<i16>nearest<f32>((amount * 32768) / 16))
  for (let y = 0; y < height; y++) {
    const row = from + y * width
    const above = y > 0 ? row - width : row
    const below = y < height - 1 ? row + width : row
    const out = to + y * width
    let x = 1
    do {
      const own = v128.load8x8_u(row + x)
      const around = i16x8.add(weighedRow(above + x), weighedRow(below + x))
      const blurred = i16x8.add(around, i16x8.shl(weighedRow(row + x), 1))
      const detail = i16x8.sub(i16x8.shl(own, 4), blurred)
      storeBytes(out + x, i16x8.add(own, i16x8.q15mulr_sat_s(detail, gain)))
      x += 8
    } while (width > x)
    store<u8>(out, load<u8>(row))
    store<u8>(out + width - 1, load<u8>(row + width - 1))
  }
  memory.copy(to + width * height, from + width * height, (width * height) >> 1)
}
