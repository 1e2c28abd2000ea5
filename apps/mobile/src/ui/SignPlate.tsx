import { StyleSheet } from 'react-native';

import { Mark } from './Mark';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

/** The mark and a title within the keyline, for a cobalt field. `fill` takes all the height that there is. */
export function SignPlate({
  title,
  message,
  fill,
  keyline = true,
}: {
  title: string;
  message?: string;
  fill?: boolean;
  keyline?: boolean;
}) {
  const colors = useColors();
  return (
    <Stack
      gap="lg"
      style={[styles.sign, fill && styles.fill, keyline && { borderWidth: 1.5, borderColor: colors.onField }]}
    >
      <Mark size={fill ? 72 : 48} />
      <Stack gap="sm" aria-live="polite">
        <Text variant="figure" role="heading" aria-level={1} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="inkSoft" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.lg,
    padding: space.xl,
    borderRadius: radius.control,
  },
  fill: { flexGrow: 1 },
});
