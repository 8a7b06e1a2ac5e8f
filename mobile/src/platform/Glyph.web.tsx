import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';

document.fonts.add(new FontFace('Feather', `url("${font}")`, { display: 'block' }));

/** The library's own component renders twice per icon, and throws if its font takes 12 seconds. */
export function Glyph({
  name,
  size,
  color,
}: {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}): ReactElement {
  return (
    <span
      aria-hidden
      style={{ flex: 'none', width: size, font: `${size}px/1 Feather`, color, userSelect: 'none' }}
    >
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
