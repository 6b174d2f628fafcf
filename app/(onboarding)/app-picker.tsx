import { AppPicker } from '@/components/apps/app-picker';
import { StackScreen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { useGoBack } from '@/hooks/use-go-back';

export default function AppPickerRoute() {
  const goBack = useGoBack();
  return (
    <StackScreen title="Choose apps" footer={<Button label="Done" onPress={goBack} />}>
      <AppPicker />
    </StackScreen>
  );
}
