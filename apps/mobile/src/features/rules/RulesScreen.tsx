import { EmptyState } from '../../ui/EmptyState';
import { ScaleIcon } from '../../ui/icons';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useWorkplace } from '../launch/queries';
import { useRules } from './queries';
import { Rule } from './Rule';
import { useRuleStrings } from './strings';

export function RulesScreen() {
  const t = useRuleStrings();
  const workplace = useWorkplace();
  const rules = useRules();

  return (
    <Screen
      title={t('title')}
      band={<Text color="inkSoft">{t('intro', { workplace: workplace.name })}</Text>}
      query={rules}
    >
      <QueryState query={rules}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={ScaleIcon} title={t('empty.title')} message={t('empty.message')} />
          ) : (
            items.map((rule, index) => <Rule key={rule.id} rule={rule} place={index + 1} ownRole={workplace.role} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
