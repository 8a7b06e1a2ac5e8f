import { foldName, type TimeZone } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { useId, useMemo, useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchTimeZones } from '@/api/timeZones';
import { Picker } from '@/components/directory/pickers/Picker';
import { Dialog } from '@/components/ui/Dialog';
import { Fetched } from '@/components/ui/Fetched';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { boxStyles, Field } from './Field';

/** Many countries have a "Central Time", so the zones of the present one's country come first. */
function searchOver(zones: TimeZone[], presentId: string): (text: string) => TimeZone[] {
  const country = zones.find(({ id }) => id === presentId)?.countries[0];
  const nearby = zones.filter(({ countries }) => countries[0] === country);
  const searchable = [...new Set([...nearby, ...zones])].map((zone) => ({
    zone,
    texts: [zone.id, zone.city, zone.name, ...zone.countries].map(foldName),
  }));
  return (text) => {
    const terms = text.split(/\s+/).map(foldName);
    return searchable
      .filter(({ texts }) => terms.every((term) => texts.some((one) => one.includes(term))))
      .map(({ zone }) => zone);
  };
}

function TimeZonePicker({
  presentId,
  onPick,
  onClose,
}: {
  presentId: string;
  onPick: (zone: TimeZone) => void;
  onClose: () => void;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const query = useQuery({ queryKey: ['timeZones', i18n.language], queryFn: fetchTimeZones });
  const find = useMemo(
    () => query.data && searchOver(query.data, presentId),
    [query.data, presentId],
  );
  const frame = { title: t('timeZones.choose'), onClose };
  return find ? (
    <Picker
      {...frame}
      label={t('timeZones.search')}
      find={find}
      onPick={onPick}
      renderRow={({ city, countries, name }, onPress) => (
        <ListRow title={[city, ...countries].join(', ')} detail={name} onPress={onPress} />
      )}
    />
  ) : (
    <Dialog {...frame}>
      <Fetched query={query}>{() => null}</Fetched>
    </Dialog>
  );
}

/** A form's time zone, picked from those that the server knows. */
export function FormTimeZone<Values extends FieldValues, Parsed>({
  form,
  name,
}: {
  form: SchemaForm<Values, Parsed>;
  name: Path<Values>;
}): ReactElement {
  const { t } = useTranslation();
  const noteId = useId();
  const [isPicking, setPicking] = useState(false);
  const { field, fieldState } = useController({ control: form.fields.control, name });
  const error = fieldState.error?.message;
  const label = t('timeZones.label');
  const zoneId = String(field.value);
  const shown = zoneId.replace(/_/g, ' ') || t('timeZones.choose');
  return (
    <Field label={label} hint={t('timeZones.hint')} error={error} noteId={noteId}>
      <Pressable
        aria-label={`${label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={[boxStyles.box, styles.button, Boolean(error) && boxStyles.invalid]}
      >
        <Column grow>
          <Text>{shown}</Text>
        </Column>
        <Icon name="chevron-down" tone="outline" />
      </Pressable>
      {isPicking && (
        <TimeZonePicker
          presentId={zoneId}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setPicking(false);
            field.onChange(id);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row', alignItems: 'center' } });
