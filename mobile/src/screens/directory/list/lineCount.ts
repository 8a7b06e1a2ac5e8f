/** How many lines `text` takes when it wraps at spaces, with room for `perLine` characters on each. */
export function lineCount(text: string, perLine: number): number {
  if (text.length <= perLine) return 1;
  let lines = 0;
  let room = 0;
  for (const { length } of text.split(' ')) {
    if (lines > 0 && length < room) {
      room -= length + 1;
    } else {
      const needed = Math.max(1, Math.ceil(length / perLine));
      lines += needed;
      room = needed * perLine - length;
    }
  }
  return lines;
}
