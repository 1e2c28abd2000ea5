import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { useUiStrings } from './strings';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const t = useUiStrings();
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onCancel}>
      <Text color="inkSoft">{props.message}</Text>
      <Stack gap="sm">
        <Button
          label={props.confirmLabel}
          variant={props.destructive ? 'danger' : 'primary'}
          busy={props.busy}
          onPress={props.onConfirm}
        />
        <Button label={props.cancelLabel ?? t('cancel')} variant="quiet" onPress={props.onCancel} />
      </Stack>
    </Sheet>
  );
}
