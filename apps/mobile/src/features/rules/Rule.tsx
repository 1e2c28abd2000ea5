import type { TipRule } from '@tiptrack/core';
import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../../ui/large-text';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { useRuleStrings } from './strings';

export function Rule({ rule, place, ownRole }: { rule: TipRule; place: number; ownRole: string }) {
  const t = useRuleStrings();
  const colors = useColors();
  const { basis, percent, targetShares } = rule;

  function shareOf(role: string) {
    const share = Object.entries(targetShares ?? {}).find(([name]) => name === role)?.[1];
    if (share === undefined) return undefined;
    return basis === 'points' ? t('points', { count: share }) : `${share}%`;
  }

  return (
    <Stack role="article" gap="lg" style={[styles.rule, { borderColor: colors.rule }]}>
      <Stack gap="xs">
        <Text variant="label">
          {place} · {t(`type.${rule.type}`)}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {rule.name}
        </Text>
        <Text>{percent === null ? t(`basis.${basis}`) : t(`basisWithPercent.${basis}`, { percent })}</Text>
      </Stack>
      <Roles title={t('from')} roles={rule.sourceRoles} ownRole={ownRole} />
      <Roles title={t('to')} roles={rule.targetRoles} ownRole={ownRole} shareOf={shareOf} />
    </Stack>
  );
}

interface RolesProps {
  title: string;
  roles: string[];
  ownRole: string;
  shareOf?: (role: string) => string | undefined;
}

function Roles({ title, roles, ownRole, shareOf }: RolesProps) {
  const t = useRuleStrings();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  if (roles.length === 0) return null;

  return (
    <Inline wrap align="baseline" gap="md">
      <Text variant="small" style={styles.side}>
        {title}
      </Text>
      <Inline grow wrap gap="sm" style={isTextLarge && styles.ownLine}>
        {roles.map((role) => {
          const isOwn = role.toLowerCase() === ownRole.toLowerCase();
          return (
            <Text
              key={role}
              variant="smallStrong"
              color={isOwn ? 'accent' : 'ink'}
              style={[styles.role, { backgroundColor: colors.tint }]}
            >
              {[isOwn ? t('you', { role }) : role, shareOf?.(role)].filter(Boolean).join(' · ')}
            </Text>
          );
        })}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1, paddingBottom: space.xl },
  ownLine: { minWidth: '100%' },
  side: { minWidth: 56 },
  role: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
