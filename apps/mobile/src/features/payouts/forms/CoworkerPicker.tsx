import type { Coworker } from '@tiptrack/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../ui/EmptyState';
import { UsersIcon } from '../../../ui/icons';
import { Notice } from '../../../ui/Notice';
import { QueryState } from '../../../ui/QueryState';
import { Row } from '../../../ui/Row';
import { ListScreen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { radius, size, useColors } from '../../../ui/theme';
import { useCoworkers } from '../queries';
import { usePayoutStrings } from '../strings';

/** So that "jose" finds José. */
const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function CoworkerPicker({ hold, onChoose }: { hold: string | null; onChoose: (coworker: Coworker) => void }) {
  const t = usePayoutStrings();
  const coworkers = useCoworkers();
  const [search, setSearch] = useState('');
  const matches =
    coworkers.data?.items.filter(({ displayName, role }) =>
      plain(`${displayName} ${role}`).includes(plain(search.trim())),
    ) ?? [];

  return (
    <ListScreen
      back
      title={t('send.title')}
      query={coworkers}
      items={matches}
      keyOf={({ id }) => id}
      renderItem={(coworker) => (
        <Row
          leading={<Initials name={coworker.displayName} />}
          title={coworker.displayName}
          subtitle={coworker.role}
          onPress={() => onChoose(coworker)}
        />
      )}
      after={
        <QueryState query={coworkers}>
          {() =>
            matches.length === 0 && (
              <EmptyState icon={UsersIcon} title={t('send.nobody')} message={t('send.nobodyHelp')} />
            )
          }
        </QueryState>
      }
    >
      {hold && <Notice tone="warn" message={hold} />}
      <TextField
        label={t('send.search')}
        inputMode="search"
        autoCorrect={false}
        autoComplete="off"
        value={search}
        onChangeText={setSearch}
      />
    </ListScreen>
  );
}

export function Initials({ name }: { name: string }) {
  const colors = useColors();
  const letters = name.split(/\s+/, 2).map((word) => Array.from(word)[0]);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.tint }]}>
      <Text variant="strong" color="accent" maxFontSizeMultiplier={1.2}>
        {letters.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.plate,
  },
});
