import { fullName } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EditButton } from '@/components/directory/EditButton';
import { Gone } from '@/components/ui/Gone';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { findActivePerson } from '@/stores/copy/rosters';
import { PersonDetails } from './PersonDetails';

/** The Person screen as it stands beside the Directory's list. */
export function PersonPane({
  id,
  onOpenPerson,
}: {
  id: string | undefined;
  onOpenPerson: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const person = useCopy(({ people }) => findActivePerson(people, id));
  return (
    <ScrollView
      focusable
      role="region"
      aria-label={t('screens.Person')}
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      {person ? (
        <>
          <Row style={styles.head}>
            <Text look="heading" level={2} accessibilityLiveRegion="polite" style={styles.name}>
              {fullName(person)}
            </Text>
            <EditButton editor="EditPerson" id={person.id} />
          </Row>
          <PersonDetails person={person} onOpenPerson={onOpenPerson} />
        </>
      ) : id ? (
        <Gone what="Person" />
      ) : (
        <Placeholder icon="user" title={t('directory.choosePerson')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: space.lg, paddingBottom: space.xxl },
  head: { minHeight: 48, marginBottom: -space.sm },
  name: { flex: 1 },
});
