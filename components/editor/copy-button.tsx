import { IconButton } from '@/components/ui/button';
import { useServices } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';

export function CopyButton({ label, text }: { label: string; text: string }) {
  const { copyText } = useServices();
  const showSnackbar = useSnackbar();
  const copyToClipboard = () =>
    copyText(text).then(
      () => showSnackbar('Copied'),
      () => showSnackbar('That couldn’t be copied'),
    );
  return text === '' ? null : (
    <IconButton icon="content-copy" label={label} onPress={copyToClipboard} />
  );
}
