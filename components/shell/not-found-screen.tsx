import { ScrollView } from 'react-native';

import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PAGE_PADDING } from '@/constants/theme';

import { StackScreen } from './screen';

export function NotFoundScreen({ title, message }: { title: string; message: string }) {
  const router = useRouter();
  return (
    <StackScreen title="Not found">
      <ScrollView contentContainerStyle={PAGE_PADDING}>
        <EmptyState icon="question-mark" title={title} message={message}>
          <Button label="Go to rules" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollView>
    </StackScreen>
  );
}
