import { View } from 'react-native';

import { haptics } from '../../platform/haptics';
import { selectWorkplace } from '../../platform/workplace';
import { StoreIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { goBack } from '../../ui/ScreenFrame';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useHome, useUser, useWorkplace } from '../launch/queries';
import { useWorkplaceStrings } from './strings';

export function WorkplacesScreen() {
  const t = useWorkplaceStrings();
  const home = useHome();
  const user = useUser();
  const current = useWorkplace();

  function choose(id: string) {
    haptics.tap();
    goBack();
    selectWorkplace(id);
  }

  return (
    <Screen back title={t('title')} band={<Text color="inkSoft">{t('intro')}</Text>} query={home}>
      <View role="radiogroup" aria-label={t('title')}>
        {user.workplaces.map(({ id, name, role, active }) => (
          <Row
            key={id}
            icon={StoreIcon}
            title={name}
            subtitle={role}
            selected={id === current.id}
            onPress={() => choose(id)}
          >
            {!active && <Tag label={t('left')} />}
          </Row>
        ))}
      </View>
      <Text variant="small">{t('missing', { email: user.email })}</Text>
    </Screen>
  );
}
