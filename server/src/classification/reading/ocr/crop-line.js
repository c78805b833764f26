const LINE_HEIGHT_PIXELS = 48;
// Bounds the time and memory that a thin false detection, such as a ruled line, can take.
const MAX_LINE_WIDTH_PIXELS = 4000;

/** Returns the level image of a text `box` of the greyscale `bitmap`, at the model's height. */
export function cropLine(bitmap, box) {
  const height = LINE_HEIGHT_PIXELS;
  const width = Math.min(Math.ceil((box.width / box.height) * height), MAX_LINE_WIDTH_PIXELS);
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);
  const data = new Uint8Array(width * height);
  for (let column = 0; column < width; column += 1) {
    const offsetX = ((column + 0.5) / width - 0.5) * box.width;
    const curveOffset = interpolateOffset(box.curveOffsets, (column + 0.5) / width);
    for (let row = 0; row < height; row += 1) {
      const offsetY = ((row + 0.5) / height - 0.5) * box.height + curveOffset;
      data[row * width + column] = interpolatePixel(
        bitmap,
        box.center.x + offsetX * cosine - offsetY * sine,
        box.center.y + offsetX * sine + offsetY * cosine,
      );
    }
  }
  return { data, width, height };
}

/** `fraction` is the position along the box. The first and last slopes extend to its ends. */
function interpolateOffset(offsets, fraction) {
  if (offsets.length === 1) return offsets[0];
  const position = fraction * offsets.length - 0.5;
  const index = clampValue(Math.floor(position), offsets.length - 2);
  return mixValues(offsets[index], offsets[index + 1], position - index);
}

/** Bilinear interpolation. A position outside the bitmap takes the value of the nearest edge. */
function interpolatePixel({ data, width, height }, x, y) {
  const column = clampValue(x - 0.5, width - 1);
  const row = clampValue(y - 0.5, height - 1);
  const left = Math.floor(column);
  const right = Math.ceil(column);
  const top = Math.floor(row);
  const bottom = Math.ceil(row);
  const upper = mixValues(data[top * width + left], data[top * width + right], column - left);
  const lower = mixValues(data[bottom * width + left], data[bottom * width + right], column - left);
  return mixValues(upper, lower, row - top);
}

function clampValue(value, maximum) {
  return Math.min(Math.max(value, 0), maximum);
}

function mixValues(first, second, fraction) {
  return first + (second - first) * fraction;
}
