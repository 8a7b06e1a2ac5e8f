import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Stack';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { color, radius, space } from '@/constants/theme';
import type { Section } from './sections';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

interface LetterJumpProps {
  sections: Section[];
  onJump: (letter: string) => void;
}

function Letters({ sections, onJump }: LetterJumpProps): ReactElement {
  const { t } = useTranslation();
  const present = sections.flatMap(({ kind, title }) => (kind === 'letter' && title) || []);
  // Other scripts can bring a hundred headings. They all follow Z.
  const firstOther = present.find((letter) => letter > 'Z');
  const key = (letter: string, label: string) => (
    <Pressable
      key={letter}
      disabled={!present.includes(letter)}
      onPress={() => onJump(letter)}
      style={[styles.key, present.includes(letter) && styles.present]}
    >
      <Text look="title" tone={present.includes(letter) ? 'deepTeal' : 'quiet'}>
        {label}
      </Text>
    </Pressable>
  );
  return (
    <Row wrap>
      {ALPHABET.map((letter) => key(letter, letter))}
      {firstOther && key(firstOther, t('directory.otherLetters'))}
    </Row>
  );
}

/** A grid in a dialog, since the letters of a rail down the side are too small for many thumbs. */
export function LetterJump({ sections, onJump }: LetterJumpProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip label="A–Z" aria-label={`A–Z: ${t('directory.jump')}`} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('directory.jump')} onClose={() => setOpen(false)}>
          <Letters
            sections={sections}
            onJump={(letter) => {
              setOpen(false);
              onJump(letter);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.photo,
  },
  present: { backgroundColor: color.paleTeal },
});
