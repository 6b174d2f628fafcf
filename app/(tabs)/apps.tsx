import { AppPicker } from '@/components/apps/app-picker';
import { TabScreen } from '@/components/shell/screen';

export default function AppsRoute() {
  return (
    <TabScreen title="Apps">
      <AppPicker />
    </TabScreen>
  );
}
